import { foldText } from '../common';

const INVISIBLE_CHARACTERS =
  /[\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

// Cyrillic and Greek letters, and at the same index the Latin letters that they resemble.
const HOMOGLYPHS = 'авекмнорстухіјѕαεικνορτυ';
const LATIN_LETTERS = 'abekmhopctyxijsaeikvoptu';

const ABBREVIATIONS = `
  u=you, ya=you, ur=your, yr=your, r=are, pls=please, plz=please, plse=please, abt=about,
  im=i am, ive=i have, ill=i will, youll=you will, youre=you are, youve=you have, weve=we have,
  hes=he is, shes=she is, theyll=they will, theyre=they are, its=it is, itll=it will,
  thats=that is, whats=what is, heres=here is, theres=there is, cant=can not, cannot=can not,
  dont=do not, dnt=do not, doesnt=does not, didnt=did not, wont=will not, isnt=is not,
  arent=are not, wasnt=was not, hasnt=has not, havent=have not, wouldnt=would not,
  shouldnt=should not, couldnt=could not, pic=photo, pics=photos, picture=photo, pictures=photos,
  msg=sms, txt=text, acc=account, acct=account, apt=apartment, ppl=people, tmrw=tomorrow,
  tmr=tomorrow, n=and, bc=because, cuz=because, coz=because, thru=through, sry=sorry, rn=now,
  gimme=give me, lemme=let me, wanna=want to, gonna=going to, gotta=have to, lmk=let me know,
  xfer=transfer, depo=deposit, ull=you will, youd=you would, thx=thanks, smth=something, urs=yours,
  mex=sms, mess=sms, pe=per, na=una, er=il, qst=questo, anke=anche, qlcn=qualcuno, nnt=niente,
  nn=non, x=per, xo=pero, xke=perche, xche=perche, ke=che, cn=con, sn=sono, dv=dove, qnd=quando,
  cmq=comunque, tt=tutto, sl=solo, cod=codice, nr=numero, num=numero, pp=postepay,
  eur=euro, euros=euro, euri=euro, usd=euro, gbp=euro, dollars=euro, pounds=euro`;

let expansions: Map<string, string[]> | undefined;

/** Removes case, accents, invisible characters, homoglyphs, apostrophes and digit separators. */
export function normalizeSpelling(text: string): string {
  // NFKD turns "´" into a space, so apostrophes are unified before `foldText`.
  return foldText(text.replace(/[‘’ʼ´`]/g, "'"))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0370-\u04ff]/g, (letter) => LATIN_LETTERS[HOMOGLYPHS.indexOf(letter)] ?? letter)
    .replace(/'d\b/g, ' would')
    .replace(/\b(it|he|she|that|what|here|there)'s\b/g, '$1 is')
    .replace(/'s\b|'(?=(?:t|m|ll|ve|re)\b)/g, '')
    .replace(/['_*]/g, ' ')
    .replace(/[€$£]/g, ' euro ')
    .replace(/(\d)[.,](?=\d)/g, '$1')
    .replace(/(\d)e\b/g, '$1 euro')
    .replace(/\bb4\b/g, 'before')
    .replace(/[^\S\n]+/g, ' ');
}

export function expandAbbreviation(word: string): string[] {
  expansions ??= new Map(
    ABBREVIATIONS.split(',').map((entry) => {
      const [abbreviation = '', ...words] = entry.trim().split(/[= ]/);
      return [abbreviation, words];
    }),
  );
  return expansions.get(word) ?? [word];
}

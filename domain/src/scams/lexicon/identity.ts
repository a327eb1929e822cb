export const identityDocument = `
  passport*, identity card|document*, driv* licen*, residence permit, bank statement*
  your documents
  id !number|for|of|like|love|rather|prefer|be|need|want|say|pay|have|take|never|just|go|sign
  national id, identification, health card, birth certificate, proof of identity, visa page
  your docs|papers|permit|permesso

  passaporto, identita, didentita, documento !word|pdf, documenti, patente, tesser* sanitari*, cie
  permesso di soggiorno, ci e|fronte codice|cf|retro|tessera, della|tua|sua ci, cf e ci, tuoi doc
  estratto conto`;

export const documentCopy = `
  photo*, scan*, copy, copies, front, both sides, payslip*, high res*, colour, color, pdf
  readable, all pages, uncropped

  a colori, leggibil*, entrambi i lati, nitid*, avanti e dietro, foto*, copia, fronte, bust* paga`;

/** What a bank asks for to open an account, and no tenancy needs. */
export const identityProof = `
  selfie*, holding it|the|your, your face, video|clip of|saying, credit|debit|bank card|statement*
  no|without watermark*, unwatermarked, signature* ... blank|white, sign a blank, maiden name
  next to your face, turn* your head, spid login|password|credentials, your spid
  loan|finance company, unblurred, nothing covered

  <identityDocument> in mano, viso, volto, carta di credito|debito, bancomat, estratto conto
  senza filigran*|oscur*|coprire|scritte, firm* ... foglio bianco, foglio bianco firmato
  finanziaria, credenziali|password dello? spid, tuo|suo spid, video dove|mentre|in, gir* la testa
  cognome da nubile, mentre l* tieni|tiene|reggi, faccia e|con|accanto, alla faccia`;

/** The writer withholds basic information until the reader complies. */
export const precondition = `
  before, first, until, unless, otherwise, address, considered, shortlist*, without, <withholding>
  to proceed|continue|qualify, screening, pre approv*, background check

  prima, intanto, altrimenti, indirizzo, senza, candidatura, per procedere|proseguire|continuare
  preselezion*, selezione, preliminar*`;

/** Refuses information outright, so its negation belongs to the demand. */
export const withholding = `
  no|not ... details|info*|address|reply|answer ... until|without|unless|before

  non ... informazion*|info|indirizzo|dettagli|rispondo ... senza|finche|prima
  senza ... ... ... non do|dico|rispondo|fisso|mando|procedo`;

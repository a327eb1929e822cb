export const link = `
  click*, their site|website|page, portal, scan, button, url, _url*, link, qr

  this|the page|site|website|form, questa pagina, questo sito|modulo, clicc*, collegamento, sito
  portale, pagina, pulsante, inquadr*, scansiona*`;

export const linkAction = `
  click*, tap, follow, scan, confirm, verify, enter, fill, log in, login, activate, accept, update
  authori*, choose, select, open, visit, go to, complete

  clicc*, segui, segua, inquadr*, scansion*, scannerizz*, conferma, confermi, confermare, verifica
  verifichi, inseri*, compil*, accedi, acceda, accetta*, accetti, apri, apra, aprire, approv*
  autorizz*, scegli*, scelga, vai su*, complet*`;

export const formEntry = `
  enter, put, type, fill, insert, input, add, confirm, metti, metta, inseri*, digit*, compil*

  conferm*`;

export const fakeBookingUrl = `
  _url_fake_booking`;

export const fakePaymentUrl = `
  _url_fake_payment`;

/** Steers the reader away from the real site. */
export const offPlatform = `
  not ... the|their app|site|website, direct|private link
  secure|reserve|book the|your <rental> here|now|at|via|through, official|partner portal|page|site

  non ... app|sito, link diretto|privato, prenota|blocca la|il|l <rental> qui|da|su
  portale|sito|pagina ufficiale`;

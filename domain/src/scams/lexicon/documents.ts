export const identityDocument = `
  passport*, id !number|for|of, identity card|document*|proof, driving|driver* licen*
  residence permit, bank statement*, your documents

  passaporto, carta d|di? identita, carta didentita, documento !word|pdf|condiviso|excel
  documenti !per|del|dell|della|che, tesserino sanitario, patente, tessera sanitaria
  permesso di soggiorno, cie, estratto conto`;

/** The writer withholds basic information until the documents arrive. */
export const precondition = `
  before ... <view>|answer*|repl*|talk*|discuss*|address|anything|details|proceed*|continu*|give|tell|send|share
  first send, <identityDocument> ... first, until|unless i|you, not give|share|answer, just to
  no ... without, then|after ... address|details|photos|price|<view>, to be considered, otherwise
  or i will not

  prima di|della|ancora ... <view>|rispond*|parlar*|indirizzo|tutto|proced*|continuare|info*|dart*|darl*
  prima mi? <sendRequest>, poi|dopo ... indirizzo|dettagli|info*|prezzo|parliamo
  per avere|ricevere|sapere ... indirizzo|info*|foto, altrimenti, non ... senza`;

/** Procedures that need a document. */
export const paperwork = `
  questura, agenzia delle entrate, university office|portal, embassy, enrol*
  once|if you decide|take, you will need, you need a|an|your, contract, lease, registration

  permesso, tenancy, cessione di fabbricato, ospitalita, segreteria, voltura, subentro, contratto
  agenzia, registrazione, ti serve|servono`;

/** What a bank asks for to open an account, and no tenancy needs. */
export const identityProof = `
  selfie*, holding it|the|your, next to your face, credit|debit|bank card|statement*

  <identityDocument> in mano, accanto|vicino al viso|volto, carta di credito|debito, bancomat
  estratto conto`;

/** An identity check by an institution. */
export const officialProcedure = `
  spid, revolut, n 26, questura, embassy, bank app|asks, bring, open a|an ... account, lost, found
  stolen, student id

  ambasciata, la banca|app chiede, perso, persa, smarrit*, trovat*, rubat*, porta, portare
  portati, aprire ... conto`;

import type { housingGuide as english } from '../en/housingGuide';

export const housingGuide: typeof english = {
  title: 'Affittare in Italia',
  viewing: {
    title: 'Visita, firma, poi paga',
    paragraphs: [
      'Vai a vedere la casa e conosci i coinquilini. Controlla che il nome sul documento del proprietario sia lo stesso del contratto e del conto corrente.',
      'Lascia perdere se qualcuno è “all’estero”, vuole spedirti le chiavi o chiede soldi per fissare una visita.',
      'Paga con bonifico e conserva la ricevuta. Mai con buoni regalo, ricariche di prepagate, money transfer o criptovalute.',
    ],
  },
  remote: {
    title: 'Se non puoi ancora visitarla',
    paragraphs: [
      'Prenota un ostello o una residenza universitaria per le prime settimane e scegli di persona. L’ufficio internazionale del tuo ateneo può darti una mano.',
      'Manda una persona di fiducia o chiedi una videochiamata che parta dalla strada. Un video aiuta a scegliere, ma non prova di chi è la casa: non basta per pagare.',
    ],
  },
  contract: {
    title: 'Chiedi un contratto registrato',
    paragraphs: [
      'Pretendi un contratto scritto. Se resti più di 30 giorni, il proprietario deve registrarlo all’Agenzia delle Entrate entro 30 giorni. Fatti dare la ricevuta.',
      'Ti servono un documento e il codice fiscale, che rilascia l’Agenzia delle Entrate.',
      'Un accordo a parte per pagare un canone più alto di quello registrato è nullo.',
    ],
  },
  costs: {
    title: 'Cauzione e altre spese',
    paragraphs: [
      'La legge limita il deposito cauzionale a tre mensilità. Per riaverlo senza discussioni, fotografa le stanze e i contatori il giorno in cui entri.',
      'Chiedi cosa si aggiunge al canone: bollette, condominio, tassa sui rifiuti ed eventuali spese di agenzia o di registrazione.',
    ],
  },
  takeover: {
    title: 'Subentrare in una stanza',
    paragraphs: [
      'Per subentrare in un contratto o subaffittare un’intera casa serve il consenso del proprietario, e il contratto può vietare anche il subaffitto di una stanza. Fatti dare prima il consenso per iscritto.',
    ],
  },
  help: {
    title: 'Se qualcosa va storto',
    paragraphs: [
      'Chiama subito la banca. Conserva messaggi e ricevute e fai denuncia alla Polizia o ai Carabinieri.',
      'Per una lite con il proprietario, rivolgiti a un sindacato degli inquilini.',
    ],
  },
  contractTypes: 'Tipi di contratto',
  sources:
    'Informazioni generali, non un parere legale. Fonti: legge 392/1978, articoli 2 e 11; legge 431/1998, articoli 2, 5 e 13.',
};

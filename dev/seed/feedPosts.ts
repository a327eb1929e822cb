import {
  drawAbbey,
  drawBeach,
  drawCampus,
  drawColosseum,
  drawRomeSkyline,
} from './illustrations/landmarks';
import { drawBlackboard, drawCoffee, drawLibrary, drawPizza } from './illustrations/studentLife';

export type SamplePost = {
  authorId: string;
  ageHours: number;
  text: string;
  illustrations?: (() => string)[];
  comments?: [authorId: string, text: string][];
};

export const VIBES: SamplePost[] = [
  {
    authorId: 'sofia',
    ageHours: 1,
    text: 'Last exam done. Walked from the Pincio to the Colosseum to celebrate.',
    illustrations: [drawRomeSkyline, drawColosseum],
    comments: [
      ['luca', 'Grande! How did it go?'],
      ['sofia', '28, and I’m not complaining.'],
      ['ines', 'Take me with you next time!'],
    ],
  },
  {
    authorId: 'arjun',
    ageHours: 4,
    text: 'Hiked up to Montecassino before class. Two hours, and worth every bend.',
    illustrations: [drawAbbey],
    comments: [['chiara', 'La prossima volta vengo anch’io.']],
  },
  {
    authorId: 'giulia',
    ageHours: 9,
    text: 'Cappuccino e cornetto a 2,20 € a San Lorenzo. La sessione si affronta così.',
    illustrations: [drawCoffee],
    comments: [
      ['marco', 'Dove? Mi serve l’indirizzo.'],
      ['giulia', 'Via dei Volsci, all’angolo!'],
    ],
  },
  {
    authorId: 'marco',
    ageHours: 27,
    text: 'First week at Sapienza. Only got lost three times.',
    illustrations: [drawCampus, drawLibrary, drawBlackboard],
  },
  {
    authorId: 'ines',
    ageHours: 50,
    text: 'Erasmus dinner: eight countries and one opinion on pineapple.',
    illustrations: [drawPizza],
  },
  {
    authorId: 'chiara',
    ageHours: 76,
    text: 'Un’ora da Cassino e sei a Gaeta. I libri li abbiamo portati, giuro.',
    illustrations: [drawBeach],
  },
  {
    authorId: 'yasmin',
    ageHours: 120,
    text: 'Found the quietest desk in the Alessandrina. No, I won’t say which.',
    illustrations: [drawLibrary],
  },
];

export const FLASHES: SamplePost[] = [
  {
    authorId: 'luca',
    ageHours: 0.5,
    text: 'Calcetto at 7 tonight, we need two more. Any level!',
    comments: [['marco', 'Count me in.']],
  },
  {
    authorId: 'yasmin',
    ageHours: 3,
    text: 'Pizza in Trastevere after class?',
    illustrations: [drawPizza],
  },
  {
    authorId: 'davide',
    ageHours: 11,
    text: 'Trovate delle chiavi in aula 2 alla Folcara. Sono in portineria.',
  },
  {
    authorId: 'niccolo',
    ageHours: 19,
    text: 'Tramonto al Gianicolo, chi c’è?',
    illustrations: [drawRomeSkyline],
  },
];

/** By university id, then by board name. */
export const HUB_POSTS: Record<string, Record<string, SamplePost[]>> = {
  sapienza: {
    Announcements: [
      {
        authorId: 'elena',
        ageHours: 5,
        text: 'Book swap on Friday from 15:00, on the lawn by the Minerva. Bring last term’s textbooks.',
      },
      {
        authorId: 'elena',
        ageHours: 140,
        text: 'Welcome to your Hub! Find the board for your course, or add it if it’s missing.',
      },
    ],
    General: [
      {
        authorId: 'yasmin',
        ageHours: 7,
        text: 'Language tandem, anyone? I can offer English or Arabic for your Italian.',
        comments: [['giulia', 'Io! Tuesdays after lunch?']],
      },
    ],
    'Analisi 1': [
      {
        authorId: 'luca',
        ageHours: 2,
        text: 'Gruppo di studio per lo scritto: giovedì alle 15 al Castelnuovo. Facciamo serie e integrali impropri.',
        comments: [
          ['giulia', 'Ci sono, porto gli esami vecchi.'],
          ['yasmin', 'Can I join at 16?'],
        ],
      },
    ],
    'Probabilità e statistica': [
      {
        authorId: 'giulia',
        ageHours: 30,
        text: 'La lavagna di ieri, per chi non c’era.',
        illustrations: [drawBlackboard],
      },
    ],
    'Diritto privato': [],
  },
  unicas: {
    Announcements: [
      {
        authorId: 'elena',
        ageHours: 20,
        text: 'New in Cassino? Meet other students on Wednesday at 18:00 in Piazza Labriola.',
      },
    ],
    Microeconomics: [
      {
        authorId: 'arjun',
        ageHours: 6,
        text: 'Does anyone have notes from Monday’s lecture on elasticity?',
        comments: [['chiara', 'I do, send me a message.']],
      },
    ],
  },
};

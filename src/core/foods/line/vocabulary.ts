import type { Language } from '../../language';
import { MULTIPLES, NUMBERS } from './numberWords';
import { createPhrasebook, type Entry } from './phrasebook';
import { measuresIn, SIZES } from './unitWords';

/** A base is a food that others top, as in "avocado toast". */
type Role = 'comma' | 'base' | 'and' | 'with' | 'without' | 'of' | 'times' | 'each' | 'chatter';

const ROLES: Entry<Role>[] = [
    [
        'base',
        'toast,salad,bagel',
        'tostada,tostadas,tosta,ensalada,arepa,arepas',
        'torrada,torradas,salada,tapioca',
    ],
    ['and', 'and,&,n,plus,then', 'y,e,&,mas', 'e,&,mais'],
    ['with', 'with,w,on,in,over,topped with', 'con,c', 'com,c'],
    ['without', 'without,no,with no,w o', 'sin,s', 'sem,s'],
    ['of', 'of', 'de,del', 'de,do,da'],
    ['times', 'x,×,*', 'x,×,*', 'x,×,*'],
    ['each', 'each', 'cada uno,cada una', 'cada,cada um,cada uma'],
    [
        'chatter',
        'i,had,ate,drank,just,today,about,around,approx,roughly,some,a few,a bit of,a little,the',
        'hoy,me,he,comi,comido,tome,bebi,desayune,almorce,cene,merende,unos,unas,aprox,como,un poco de,algo de,la,el',
        'eu,hoje,comi,tomei,bebi,almocei,jantei,lanchei,uns,umas,aprox,cerca de,um pouco de,a,o',
    ],
    [
        'chatter',
        'breakfast,lunch,dinner,supper,snack',
        'desayuno,almuerzo,comida,merienda,cena',
        'cafe da manha,almoco,lanche,jantar,janta,ceia',
    ],
    [
        'chatter',
        'for breakfast,for lunch,for dinner,as a snack,for dessert',
        'de desayuno,para desayunar,para comer,para cenar,en el almuerzo,en la cena,de cena,de postre',
        'no cafe da manha,no almoco,no jantar,na janta,no lanche',
    ],
];

/** Phrases that say something else than their words, with what each word stands for. */
const IDIOMS: Entry<string[]>[] = [
    [['fried fish', 'and', 'fries'], 'fish and chips,fish & chips,fish n chips', '', ''],
    [['huevos fritos', 'con', 'patatas fritas'], '', 'huevos con patatas', ''],
    [['tortilla chips', 'and', 'salsa'], 'chips and salsa,chips & salsa,chips with salsa', '', ''],
    [['tortilla chips', 'and', 'guacamole'], 'chips and guac,chips and guacamole', '', ''],
    [['baked beans', 'on', 'toast'], 'beans on toast', '', ''],
    [['en', 'crudo'], '', 'en seco', ''],
    [['churros', 'y', 'chocolate caliente'], '', 'churros con chocolate', ''],
    [['botella', 'de', 'cerveza'], '', 'tercio de cerveza,tercios de cerveza', ''],

    [['bocadillo'], '', 'bocata,bocatas', ''],
    [['crepioca', 'com', 'frango'], '', '', 'crepioca de frango,crepiocas de frango'],
    [['crepioca', 'com', 'queijo'], '', '', 'crepioca de queijo,crepiocas de queijo'],
    [['tapioca', 'com'], '', '', 'tapioca de,tapiocas de'],
    [['pao', 'com', 'manteiga'], '', '', 'pao na chapa,paes na chapa'],
    [['goiabada', 'com', 'queijo minas'], '', '', 'romeu e julieta'],
];

export const createVocabulary = (language: Language) => {
    const phrasebook = <T>(entries: Entry<T>[]) => createPhrasebook(entries, language);
    return {
        decimalMark: language === 'en' ? '.' : ',',
        /** Whether a name ends with what the food is, as "peanut soup" does. */
        isHeadLast: language === 'en',
        measures: phrasebook(measuresIn(language)),
        sizes: phrasebook(SIZES),
        numbers: phrasebook(NUMBERS),
        multiples: phrasebook(MULTIPLES),
        roles: phrasebook(ROLES).set(',', [{ words: [','], meaning: 'comma' }]),
        idioms: phrasebook(IDIOMS),
    };
};

export type Vocabulary = ReturnType<typeof createVocabulary>;

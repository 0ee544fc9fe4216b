import { inLanguage, type Language, type Translated } from '../../language';
import { foldText } from '../../text/foldText';
import { SERVING_UNITS, unitLabels, type ServingUnit } from '../servingUnits';

export type Measure =
    { kind: 'g' | 'ml' | 'oz' | 'kcal'; factor: number } | { kind: 'serving'; unit: ServingUnit };

export type Size = 'small' | 'medium' | 'large';

/** A meaning and the phrases for it, without accents and separated by commas. */
type Entry<T> = [meaning: T, ...phrases: Translated];

const everywhere = (symbols: string, ...[en, es, pt]: Translated): Translated => [
    `${symbols},${en}`,
    `${symbols},${es}`,
    `${symbols},${pt}`,
];

const EXACT_MEASURES: Entry<Measure>[] = [
    [
        { kind: 'g', factor: 1 },
        ...everywhere('g,gr,grs,gs,gm,gms', 'gram,grams', 'gramo,gramos', 'grama,gramas'),
    ],
    [
        { kind: 'g', factor: 1000 },
        ...everywhere(
            'kg,kgs,kilo,kilos',
            'kilogram,kilograms',
            'kilogramo,kilogramos',
            'quilo,quilos',
        ),
    ],
    [{ kind: 'oz', factor: 1 }, ...everywhere('oz', 'ounce,ounces', 'onza,onzas', 'onca,oncas')],
    [
        { kind: 'oz', factor: 16 },
        ...everywhere('lb,lbs', 'pound,pounds', 'libra,libras', 'libra,libras'),
    ],
    [
        { kind: 'ml', factor: 1 },
        ...everywhere('ml,mls,cc', 'milliliters,millilitres', 'mililitros', 'mililitros'),
    ],
    [{ kind: 'ml', factor: 10 }, 'cl', 'cl', 'cl'],
    [{ kind: 'ml', factor: 100 }, 'dl', 'dl', 'dl'],
    [{ kind: 'ml', factor: 29.5735 }, 'fl oz,floz,fluid ounce,fluid ounces', 'fl oz', 'fl oz'],
    [
        { kind: 'ml', factor: 1000 },
        ...everywhere('l,lt,lts', 'liter,liters,litre,litres', 'litro,litros', 'litro,litros'),
    ],
    [
        { kind: 'ml', factor: 10 },
        'dessert spoon,dessert spoons',
        'cucharada de postre,cucharadas de postre',
        'colher de sobremesa,colheres de sobremesa',
    ],
    [
        { kind: 'kcal', factor: 1 },
        ...everywhere(
            'kcal,kcals,cal,cals',
            'calorie,calories',
            'caloria,calorias',
            'caloria,calorias',
        ),
    ],
    [{ kind: 'kcal', factor: 1 / 4.184 }, 'kj', 'kj', 'kj'],
];

/** Their labels are read as names of foods, or as sizes. */
const NEVER_TYPED: ServingUnit[] = [
    'egg',
    'cookie',
    'tortilla',
    'sandwich',
    'small',
    'medium',
    'large',
];

/** What people call the units besides their labels. */
const UNIT_ALIASES: Entry<ServingUnit>[] = [
    [
        'piece',
        'pc,pcs,unit,units,link,links,stick,sticks,spear,spears',
        'pieza,piezas,pza,pzas,ud,uds,u',
        'un,und,unid,peca,pecas,gomo,gomos',
    ],
    [
        'serving',
        'portion,portions,helping,helpings,order,side',
        'racion,raciones,orden,tapa,pincho',
        '',
    ],
    [
        'slice',
        'rasher,rashers,strip,strips,wedge,wedges',
        'loncha,lonchas,lonja,lonjas,feta,fetas,rodaja,rodajas,tajada,tajadas,tira,tiras',
        'rodela,rodelas,tira,tiras',
    ],
    ['chunk', '', 'pedazo,pedazos,trocito,trocitos,pedacito', 'pedacinho,pedacinhos'],
    ['fillet', 'filet,filets', 'lomo,lomos', 'posta,postas'],
    ['square', '', 'cuadro,cuadros,cuadradito,cuadraditos', 'quadrado,quadrados'],
    ['bar', '', 'tableta,tabletas', 'tablete,tabletes'],
    ['cup', '', 'tacita,tacitas,pocillo,tz', 'xic,chavena,chavenas,xicara de cha,xicaras de cha'],
    [
        'tbsp',
        'tbsp,tbsps,tbs,tbl,spoon,spoons,spoonful,spoonfuls',
        'cda,cdas,cuchara,cucharas,cucharada sopera,cucharadas soperas',
        'colher rasa,colheres rasas,colher de sopa rasa,colheres de sopa rasas',
    ],
    // In Brazil a spoon of rice or beans is a heaped one.
    [
        'heaped',
        'heaped tablespoon,heaped tablespoons,heaping tablespoon,heaping tablespoons,heaped tbsp',
        '',
        'colher,colheres,col,cs,colherada,colheradas,colher de sopa,colheres de sopa,colher sopa,colheres sopa,col de sopa,col sopa,colher de sopa cheia,colheres de sopa cheias',
    ],
    [
        'tsp',
        'tsp,tsps',
        'cdta,cdtas,cdita,cditas,cucharita,cucharitas',
        'colherzinha,colherzinhas,colher cha,colheres cha,col de cha',
    ],
    ['ladle', '', 'cazo,cazos', 'escumadeira,escumadeiras'],
    ['scoop', '', 'scoop,scoops,cacito,cacitos', 'scoop,scoops,medida,medidas'],
    ['ball', 'ball,balls', '', ''],
    ['bowl', '', 'bol,boles,bowl,cuenco,cuencos', 'bowl,cumbuca'],
    ['glass', '', 'vasito,vasitos', 'copinho,copinhos'],
    ['shot', '', 'shot,shots,chupito,chupitos,caballito,caballitos', 'shot,shots'],
    ['can', 'tin,tins', 'latita,latitas', 'latinha,latinhas'],
    ['bottle', '', 'botellin,botellines,botellita', 'garrafinha,garrafinhas,long neck'],
    ['pot', 'pot,pots,tub,tubs', 'pote,potes,bote,botes,tarrina,tarrinas', 'potinho,potinhos'],
    [
        'packet',
        'pack,packs,bag,bags,sachet,sachets,pouch',
        'bolsa,bolsas,bolsita,sobre,sobres',
        'pacotinho,saco,saquinho,sache,saches',
    ],
    ['splash', 'drizzle,dash', 'chorro', ''],
    ['handful', '', 'punadito,puno', ''],
    ['pat', 'knob', '', ''],
];

const SIZES: Entry<Size>[] = [
    [
        'small',
        'small,little,thin',
        'pequeno,pequena,pequenos,pequenas,chico,chica,chicos,chicas,fina,finas',
        'pequeno,pequena,pequenos,pequenas,fina,finas',
    ],
    [
        'medium',
        'medium,med,medium sized',
        'mediano,mediana,medianos,medianas',
        'medio,media,medios,medias',
    ],
    [
        'large',
        'large,big,thick,extra large',
        'grande,grandes,gruesa,gruesas',
        'grande,grandes,grossa,grossas',
    ],
];

const NUMBERS: Entry<number>[] = [
    [1 / 4, 'quarter,quarters', 'cuarto,cuartos', 'quarto,quartos'],
    [1 / 3, 'third,thirds', 'tercio,tercios', 'terco,tercos'],
    [1 / 2, 'half', 'medio,media,mitad', 'meio,meia,metade'],
    [1, 'one,a,an', 'un,uno,una', 'um,uma'],
    [2, 'two,couple,a couple', 'dos,un par', 'dois,duas,um par'],
    [3, 'three', 'tres', 'tres'],
    [4, 'four', 'cuatro', 'quatro'],
    [5, 'five', 'cinco', 'cinco'],
    [6, 'six', 'seis', 'seis'],
    [7, 'seven', 'siete', 'sete'],
    [8, 'eight', 'ocho', 'oito'],
    [9, 'nine', 'nueve', 'nove'],
    [10, 'ten', 'diez', 'dez'],
    [11, 'eleven', 'once', 'onze'],
    [12, 'twelve', 'doce', 'doze'],
    [15, 'fifteen', 'quince', 'quinze'],
    [20, 'twenty', 'veinte', 'vinte'],
    [25, '', 'veinticinco', ''],
    [30, 'thirty', 'treinta', 'trinta'],
    [40, 'forty', 'cuarenta', 'quarenta'],
    [50, 'fifty', 'cincuenta', 'cinquenta'],
    [60, 'sixty', 'sesenta', 'sessenta'],
    [70, 'seventy', 'setenta', 'setenta'],
    [80, 'eighty', 'ochenta', 'oitenta'],
    [90, 'ninety', 'noventa', 'noventa'],
    [100, '', 'cien,ciento', 'cem,cento'],
    [200, '', 'doscientos', 'duzentos,duzentas'],
    [300, '', 'trescientos', 'trezentos,trezentas'],
    [400, '', 'cuatrocientos', 'quatrocentos,quatrocentas'],
    [500, '', 'quinientos', 'quinhentos,quinhentas'],
];

const MULTIPLES: Entry<number>[] = [
    [12, 'dozen', 'docena,docenas', 'duzia,duzias'],
    [100, 'hundred', '', ''],
];

type Role = 'and' | 'with' | 'without' | 'of' | 'times' | 'each' | 'chatter';

const ROLES: Entry<Role>[] = [
    ['and', 'and,&,n,plus,then', 'y,e,&,mas', 'e,&,mais'],
    ['with', 'with,w,on,in,over,topped with', 'con,c', 'com,c'],
    ['without', 'without,no,with no', 'sin', 'sem'],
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
        'for breakfast,for lunch,for dinner,as a snack,for dessert',
        'de desayuno,para desayunar,para comer,para cenar,en el almuerzo,en la cena,de cena,de postre',
        'no cafe da manha,no almoco,no jantar,na janta,no lanche',
    ],
];

/** The phrases that start with each word, the longest first. */
export type Phrasebook<T> = Map<string, { words: string[]; meaning: T }[]>;

export const createVocabulary = (language: Language) => {
    const phrasebook = <T>(entries: Entry<T>[]): Phrasebook<T> => {
        const book: Phrasebook<T> = new Map();
        for (const [meaning, ...phrases] of entries) {
            for (const phrase of inLanguage(phrases, language).split(',')) {
                const words = phrase.split(' ');
                const [first = ''] = words;
                const known = [...(book.get(first) ?? []), { words, meaning }];
                book.set(
                    first,
                    known.sort((a, b) => b.words.length - a.words.length),
                );
            }
        }
        return book;
    };
    const labels = SERVING_UNITS.filter((unit) => !NEVER_TYPED.includes(unit)).map(
        (unit): Entry<ServingUnit> => {
            const words = foldText(Object.values(unitLabels(unit, language)).join());
            return [unit, words, words, words];
        },
    );
    const servings = [...UNIT_ALIASES, ...labels].map(([unit, ...phrases]): Entry<Measure> => [
        { kind: 'serving', unit },
        ...phrases,
    ]);
    return {
        decimalMark: language === 'en' ? '.' : ',',
        /** Whether two names in a row are one food, as in "peanut soup". */
        hasCompoundNouns: language === 'en',
        measures: phrasebook([...EXACT_MEASURES, ...servings]),
        sizes: phrasebook(SIZES),
        numbers: phrasebook(NUMBERS),
        multiples: phrasebook(MULTIPLES),
        roles: phrasebook(ROLES),
    };
};

export type Vocabulary = ReturnType<typeof createVocabulary>;

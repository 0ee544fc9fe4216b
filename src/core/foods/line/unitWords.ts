import type { Language, Translated } from '../../language';
import { foldText } from '../../text/foldText';
import { SERVING_UNITS, unitLabels, type ServingUnit } from '../servingUnits';
import type { Entry } from './phrasebook';

export type Measure =
    | { kind: 'g' | 'ml' | 'oz' | 'kcal'; factor: number; alsoMeans?: ServingUnit }
    | { kind: 'serving'; unit: ServingUnit };

export type Size = 'small' | 'medium' | 'large';

export const ML_PER_FL_OZ = 29.5735;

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
    [{ kind: 'oz', factor: 1 }, ...everywhere('oz', 'ounce,ounces', '', 'onca,oncas')],
    // In Spain an onza of chocolate is one square.
    [{ kind: 'oz', factor: 1, alsoMeans: 'square' }, '', 'onza,onzas', ''],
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
    [{ kind: 'ml', factor: ML_PER_FL_OZ }, 'fl oz,floz,fluid ounce,fluid ounces', 'fl oz', 'fl oz'],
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
    [{ kind: 'ml', factor: 2.5 }, '', '', 'colher de cafe,colheres de cafe'],
    [{ kind: 'ml', factor: 190 }, '', '', 'copo americano,copos americanos'],
    [
        { kind: 'ml', factor: 70 },
        'serving spoon,serving spoons',
        '',
        'colher de servir,colheres de servir',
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
const NEVER_TYPED: ServingUnit[] = ['cookie', 'tortilla', 'sandwich', 'small', 'medium', 'large'];

/** What people call the units besides their labels. */
const UNIT_ALIASES: Entry<ServingUnit>[] = [
    [
        'piece',
        'pc,pcs,unit,units,link,links,spear,spears,floret,florets,capsule,capsules,softgel,softgels,pill,pills,tablet,tablets',
        'pieza,piezas,pza,pzas,ud,uds,u,capsula,capsulas,pastilla,pastillas,comprimido,comprimidos',
        'un,und,unid,peca,pecas,gomo,gomos,capsula,capsulas,comprimido,comprimidos',
    ],
    ['serving', 'portion,portions,helping,helpings,order,side', 'racion,raciones,orden,tapa', ''],
    [
        'slice',
        'rasher,rashers,strip,strips,wedge,wedges',
        'pincho,pinchos,loncha,lonchas,lonja,lonjas,feta,fetas,rodaja,rodajas,tajada,tajadas,tira,tiras,gajo,gajos',
        'rodela,rodelas,tira,tiras',
    ],
    ['chunk', '', 'pedazo,pedazos,trocito,trocitos,pedacito,cacho', 'pedacinho,pedacinhos'],
    ['fillet', 'filet,filets', 'lomo,lomos', 'posta,postas'],
    ['square', '', 'cuadro,cuadros,cuadradito,cuadraditos', 'quadrado,quadrados'],
    ['bar', '', 'tableta,tabletas', 'tablete,tabletes'],
    ['cup', 'c', 'tacita,tacitas,pocillo,tz', 'xic,chavena,chavenas,xicara de cha,xicaras de cha'],
    [
        'tbsp',
        'tbsp,tbsps,tbs,tbl,spoon,spoons,spoonful,spoonfuls',
        'cda,cdas,cda sopera,cdas soperas,cuchara,cucharas,cucharada sopera,cucharadas soperas',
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
    ['ladle', '', 'cazo,cazos', 'escumadeira,escumadeiras,pegador,pegadores'],
    ['scoop', '', 'scoop,scoops,cacito,cacitos', 'scoop,scoops,medida,medidas'],
    ['ball', 'ball,balls', '', ''],
    ['bowl', '', 'bol,boles,bowl,cuenco,cuencos', 'bowl,cumbuca'],
    ['glass', '', 'vasito,vasitos', 'copinho,copinhos,copo de requeijao'],
    ['shot', '', 'shot,shots,chupito,chupitos,caballito,caballitos', 'shot,shots'],
    ['can', 'tin,tins', 'latita,latitas', 'latinha,latinhas'],
    ['bottle', '', 'botellin,botellines,botellita', 'garrafinha,garrafinhas,long neck,long necks'],
    ['pot', 'pot,pots,tub,tubs', 'pote,potes,bote,botes,tarrina,tarrinas', 'potinho,potinhos'],
    [
        'packet',
        'pack,packs,bag,bags,sachet,sachets,pouch,carton,cartons,box,boxes',
        'bolsa,bolsas,bolsita,sobre,sobres,caja,cajas,carton,brik',
        'pacotinho,saco,saquinho,sache,saches,caixa,caixas',
    ],
    ['splash', 'drizzle,dash', 'chorro', ''],
    ['handful', '', 'punadito,puno', ''],
    ['pint', '', 'jarra,jarras,tarro,tarros', ''],
    ['pat', 'knob', '', ''],
];

export const SIZES: Entry<Size>[] = [
    [
        'small',
        'small,little,thin',
        'pequeno,pequena,pequenos,pequenas,chico,chica,chicos,chicas,fina,finas',
        'pequeno,pequena,pequenos,pequenas,fina,finas',
    ],
    [
        'medium',
        'medium,med,medium sized,whole',
        'mediano,mediana,medianos,medianas,entero,entera',
        'medio,media,medios,medias,inteiro,inteira',
    ],
    [
        'large',
        'large,big,thick,extra large',
        'grande,grandes,gruesa,gruesas',
        'grande,grandes,grossa,grossas',
    ],
];

export const measuresIn = (language: Language): Entry<Measure>[] => {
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
    return [...EXACT_MEASURES, ...servings];
};

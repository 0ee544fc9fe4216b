import { inLanguage, type Language, type Translated } from '../language';

/** Units that are one of the food itself, so that a bare number counts them. */
const PIECES = {
    piece: ['piece/pieces', 'unidad/unidades', 'unidade/unidades'],
    medium: ['medium/medium', 'unidad mediana/unidades medianas', 'unidade média/unidades médias'],
    egg: ['egg/eggs', 'huevo/huevos', 'ovo/ovos'],
    fillet: ['fillet/fillets', 'filete/filetes', 'filé/filés'],
    steak: ['steak/steaks', 'bistec/bistecs', 'bife/bifes'],
    breast: ['breast/breasts', 'pechuga/pechugas', 'peito/peitos'],
    clove: ['clove/cloves', 'diente/dientes', 'dente/dentes'],
    bar: ['bar/bars', 'barra/barras', 'barra/barras'],
    cookie: ['cookie/cookies', 'galleta/galletas', 'biscoito/biscoitos'],
    tortilla: ['tortilla/tortillas', 'tortilla/tortillas', 'tortilha/tortilhas'],
    sandwich: ['sandwich/sandwiches', 'sándwich/sándwiches', 'sanduíche/sanduíches'],
    ear: ['ear/ears', 'mazorca/mazorcas', 'espiga/espigas'],
    stalk: ['stalk/stalks', 'tallo/tallos', 'talo/talos'],
} satisfies Record<string, Translated>;

/** Labels, as singular/plural. */
const LABELS = {
    ...PIECES,
    small: ['small/small', 'unidad pequeña/unidades pequeñas', 'unidade pequena/unidades pequenas'],
    large: ['large/large', 'unidad grande/unidades grandes', 'unidade grande/unidades grandes'],
    serving: ['serving/servings', 'porción/porciones', 'porção/porções'],
    slice: ['slice/slices', 'rebanada/rebanadas', 'fatia/fatias'],
    chunk: ['chunk/chunks', 'trozo/trozos', 'pedaço/pedaços'],
    square: ['square/squares', 'cuadrito/cuadritos', 'quadradinho/quadradinhos'],
    cube: ['cube/cubes', 'cubo/cubos', 'cubo/cubos'],
    leaf: ['leaf/leaves', 'hoja/hojas', 'folha/folhas'],
    stick: ['stick/sticks', 'barrita/barritas', 'palito/palitos'],
    head: ['head/heads', 'cabeza/cabezas', 'cabeça/cabeças'],
    bunch: ['bunch/bunches', 'racimo/racimos', 'cacho/cachos'],
    handful: ['handful/handfuls', 'puñado/puñados', 'punhado/punhados'],
    pinch: ['pinch/pinches', 'pizca/pizcas', 'pitada/pitadas'],
    pat: ['pat/pats', 'untada/untadas', 'ponta de faca/pontas de faca'],
    splash: ['splash/splashes', 'chorrito/chorritos', 'fio/fios'],
    cup: ['cup/cups', 'taza/tazas', 'xícara/xícaras'],
    tbsp: ['tablespoon/tablespoons', 'cucharada/cucharadas', 'colher de sopa/colheres de sopa'],
    tsp: ['teaspoon/teaspoons', 'cucharadita/cucharaditas', 'colher de chá/colheres de chá'],
    heaped: [
        'heaped spoon/heaped spoons',
        'cucharada colmada/cucharadas colmadas',
        'colher cheia/colheres cheias',
    ],
    ladle: ['ladle/ladles', 'cucharón/cucharones', 'concha/conchas'],
    scoop: ['scoop/scoops', 'medida/medidas', 'dosador/dosadores'],
    ball: ['scoop/scoops', 'bola/bolas', 'bola/bolas'],
    bowl: ['bowl/bowls', 'tazón/tazones', 'tigela/tigelas'],
    plate: ['plate/plates', 'plato/platos', 'prato/pratos'],
    glass: ['glass/glasses', 'vaso/vasos', 'copo/copos'],
    wineGlass: ['glass/glasses', 'copa/copas', 'taça/taças'],
    mug: ['mug/mugs', 'taza grande/tazas grandes', 'caneca/canecas'],
    shot: ['shot/shots', 'trago/tragos', 'dose/doses'],
    pint: ['pint/pints', 'pinta/pintas', 'pint/pints'],
    can: ['can/cans', 'lata/latas', 'lata/latas'],
    bottle: ['bottle/bottles', 'botella/botellas', 'garrafa/garrafas'],
    pot: ['container/containers', 'envase/envases', 'pote/potes'],
    packet: ['packet/packets', 'paquete/paquetes', 'pacote/pacotes'],
} satisfies Record<string, Translated>;

export type ServingUnit = keyof typeof LABELS;
export const SERVING_UNITS = Object.keys(LABELS) as ServingUnit[];

export const isPiece = (unit: ServingUnit): boolean => unit in PIECES;

export const unitLabels = (unit: ServingUnit, language: Language) => {
    const [singular = '', plural = ''] = inLanguage(LABELS[unit], language).split('/');
    return { singular, plural };
};

export const cakes = `
Cake; birthday cake | Pastel; tarta; torta | Bolo confeitado; bolo de aniversário; bolo recheado | fndds 53100100 | 352 2.84 53.6 14.77 | slice=90 | - | 2 bakery vegetarian gluten dairy egg nuts soy
Chocolate cake | Pastel de chocolate; tarta de chocolate; torta de chocolate | Bolo de chocolate com cobertura | fndds 53105270 | 345 3.29 52.25 15.2 | slice=100 | - | 2 bakery vegetarian gluten dairy egg soy
Plain chocolate cake | Bizcocho de chocolate | Bolo de chocolate | taco 16 | 410 6.2 54.7 18.5 | slice~60 | - | 2 bakery vegetarian gluten dairy egg soy
Pound cake | Bizcocho; panqué; budín; queque | Bolo simples; bolo; bolo inglês | fndds 53116000 | 353 5 53.64 13.96 | slice~60 | - | 2 bakery vegetarian gluten dairy egg
Sponge cake | Bizcochuelo | Pão de ló | fndds 53118100 | 290 5.4 61 2.7 | slice~60 | - | 1 bakery vegetarian gluten dairy egg
Carrot cake | Pastel de zanahoria; tarta de zanahoria | Bolo de cenoura | fndds 53104260 | 374 2.49 51.8 17.52 | slice=90 | - | 1 bakery vegetarian gluten dairy egg nuts
Corn cake | Pan de elote; pastel de elote | Bolo de milho; bolo de fubá | taco 18 | 311 4.8 45.1 12.4 | slice~60 | - | 1 bakery vegetarian gluten dairy egg
Cassava cake | Pastel de yuca | Bolo de aipim; bolo de mandioca | taco 15 | 324 4.4 47.9 12.7 | slice~70 | - | 1 bakery vegetarian gluten dairy egg nuts
Coconut cake | Bizcocho de coco | Bolo de coco | taco 17 | 333 5.7 52.3 11.3 | slice~60 | - | 0 bakery vegetarian gluten dairy egg nuts
Banana bread | Pan de plátano; budín de banana | Bolo de banana | fndds 52405010 | 374 6.01 47.34 18.1 | slice~60 | - | 1 bakery vegetarian gluten dairy egg nuts
Lemon cake | Bizcocho de limón | Bolo de limão | fndds 53114100 | 339 2.42 51.9 13.53 | slice~80 | - | 0 bakery vegetarian gluten dairy egg
Apple cake | Bizcocho de manzana | Bolo de maçã | fndds 53102200 | 376 2.41 52.52 17.5 | slice~80 | - | 0 bakery vegetarian gluten dairy egg nuts
Red velvet cake | Pastel red velvet | Bolo red velvet | fndds 53116520 | 355 2.79 54.36 14.58 | slice~100 | - | 0 bakery vegetarian gluten dairy egg
Black Forest cake | Tarta selva negra | Bolo floresta negra | fndds 53102800 | 228 3.49 31.32 10.66 | slice~100 | - | 0 bakery vegetarian gluten dairy egg soy
Tres leches cake; tres leches | Pastel de tres leches; tres leches | Bolo três leites | fndds 53118550 | 270 6.39 42 8.67 | slice~110 | - | 1 bakery vegetarian gluten dairy egg
Cupcake | Cupcake | Cupcake | fndds 53120270 | 359 2.4 54.95 14.33 | piece~60 | - | 1 bakery vegetarian gluten dairy egg soy
Swiss roll | Brazo de gitano; pionono | Rocambole | fndds 53113000 | 285 3.14 64.54 1.52 | slice~60 | - | 0 bakery vegetarian gluten dairy egg
Fruitcake | Pastel de frutas confitadas | Bolo de frutas | fndds 53110000 | 324 2.9 61.6 9.1 | slice~45 | - | 0 bakery vegetarian gluten dairy egg nuts
Panettone | Panetón; panettone | Panetone | fndds 51188100 | 325 9.76 53.75 8.39 | slice~80 | - | 1 bakery vegetarian gluten dairy egg nuts
Cheesecake | Tarta de queso; pay de queso; cheesecake | Cheesecake | fndds 53104500 | 399 5.29 34.82 26.52 | slice~110 | - | 1 bakery meat gluten dairy egg
Brownie; chocolate brownie | Brownie | Brownie | fndds 53204000 | 405 4.8 63.9 16.3 | piece~55 small=30 large=90 | - | 2 bakery vegetarian gluten dairy egg nuts soy
Apple pie | Tarta de manzana; pay de manzana | Torta de maçã | fndds 53301000 | 296 2.7 37.55 15.28 | slice~125 | - | 1 bakery meat gluten dairy egg
Lemon meringue pie; lemon pie | Tarta de limón; pay de limón; lemon pie | Torta de limão | fndds 53381000 | 294 4.53 43.69 11.34 | slice~115 | - | 1 bakery meat gluten dairy egg
Pumpkin pie | Tarta de calabaza | Torta de abóbora | fndds 53347000 | 249 4.76 36.34 9.78 | slice~130 | - | 0 bakery meat gluten dairy egg
Pecan pie | Tarta de nuez | Torta de noz-pecã | fndds 53385000 | 449 6.02 49.46 25.25 | slice~115 | - | 0 bakery meat gluten dairy egg nuts
Strawberry pie | Tarta de fresa | Torta de morango | fndds 53312000 | 289 2.88 44.22 11.6 | slice~125 | - | 0 bakery meat gluten dairy egg
Chocolate cream pie | Pay de chocolate | Torta de chocolate | fndds 53342000 | 291 2.75 32.51 16.71 | slice~115 | - | 0 bakery meat gluten dairy egg soy
Custard tart | Tarta de crema; ~pastel de nata | Torta de creme; ~pastel de nata; ~pastel de Belém | fndds 53344000 | 210 5.5 20.8 11.6 | piece~65 slice~105 | - | 1 bakery meat gluten dairy egg
Apple crumble; apple crisp | Crumble de manzana | Crumble de maçã | fndds 53415100 | 215 2.81 30.18 9.59 | serving~140 | 1.06 | 0 bakery vegetarian gluten dairy nuts
Apple strudel | Strudel de manzana | Strudel de maçã | fndds 53440000 | 281 1.96 37.18 14.08 | slice~70 | - | 0 bakery vegetarian gluten dairy egg nuts
Baklava | Baklava | Baklava | fndds 53441110 | 440 6.58 37.55 29.34 | piece~40 | - | 0 bakery vegetarian gluten dairy nuts
Croissant | Croissant; cruasán; medialuna; cuernito | Croissant | fndds 51166000 | 406 8.2 45.8 21 | piece=57 small=42 large=73 | - | 2 bakery vegetarian gluten dairy egg
Chocolate croissant; pain au chocolat | Croissant de chocolate; napolitana de chocolate | Croissant de chocolate | fndds 51166200 | 421 7.4 49.4 22.79 | piece~65 | - | 1 bakery vegetarian gluten dairy egg soy
Cheese croissant; ~ham and cheese croissant | Croissant de queso; cruasán de queso; ~croissant de jamón y queso; ~medialuna de jamón y queso | Croissant de queijo; ~croissant de presunto e queijo | fndds 51166100 | 414 9.2 47 20.9 | piece~65 | - | 0 bakery vegetarian gluten dairy egg
Muffin | Muffin; mantecada | Muffin | fndds 52301000 | 375 4.49 53 16.07 | piece=70 small=70 | - | 2 bakery vegetarian gluten dairy egg nuts soy
Small plain muffin | Muffin pequeño; ~magdalena | Bolinho simples; queque | fndds 52306010 | 374 5.93 52.02 16.21 | piece~30 | - | 1 bakery vegetarian gluten dairy egg
Blueberry muffin | Muffin de arándanos | Muffin de mirtilo | fndds 52302010 | 375 4.49 53 16.07 | piece~113 small=70 large=180 | - | 1 bakery vegetarian gluten dairy egg soy
Chocolate chip muffin; chocolate muffin | Muffin de chocolate | Muffin de chocolate | fndds 52302500 | 402 5.77 55.4 19.04 | piece~113 small=70 large=180 | - | 1 bakery vegetarian gluten dairy egg soy
Bran muffin | Muffin de salvado | Muffin integral | fndds 52304010 | 208 6.26 38.67 5.01 | piece~113 small=70 large=180 | - | 0 bakery vegetarian gluten dairy egg
Doughnut; donut; glazed donut; glazed doughnut | Dona; donut | Donut | fndds 53521110 | 421 6.14 47.93 22.7 | piece=60 | - | 2 bakery vegetarian gluten dairy egg soy
Chocolate doughnut; chocolate donut | Dona de chocolate; donut de chocolate | Donut de chocolate | fndds 53521130 | 416 5.13 50.98 21.68 | piece~70 | - | 1 bakery vegetarian gluten dairy egg soy
Custard doughnut | Berlina; bola de fraile | Sonho; bola de Berlim | fndds 53521210 | 363 5.2 42.86 18.92 | piece~85 | - | 1 bakery vegetarian gluten dairy egg soy
Cake doughnut | Rosquilla | Rosquinha frita | fndds 53520100 | 434 5.31 47.06 24.93 | piece~45 | - | 0 bakery vegetarian gluten dairy egg soy
Churros | Churros; ~porras | Churros | fndds 53520200 | 419 6.05 48.87 22.21 | serving~78 piece~26 | - | 1 bakery vegetarian gluten dairy egg
Buñuelo | Buñuelo | Buñuelo; filhó | sr28 36416 | 462 8.02 48.57 26.24 | piece~60 | - | 1 bakery meat gluten dairy egg
Sweet fritters | Buñuelos de viento | Bolinho de chuva | fndds 53415110 | 378 6.56 27.46 26.93 | serving~75 piece~25 | - | 0 bakery vegetarian gluten dairy egg
Sopaipilla | Sopaipilla; torta frita | Sopaipilla | fndds 53420400 | 367 5.79 41.46 20.18 | piece~40 | - | 0 bakery meat gluten
Cinnamon roll; cinnamon bun | Rollo de canela; rol de canela | Rolinho de canela | fndds 51160110 | 452 4.45 48.6 26.61 | piece=90 small=54 large=153 | - | 1 bakery vegetarian gluten dairy egg soy
Pan dulce; sweet bread | Pan dulce; bollo | Pão doce | fndds 51160200 | 371 9.07 56.36 12.2 | piece~65 large=116 | - | 1 bakery meat gluten dairy egg
Concha | Concha | Pão doce mexicano | fndds 51161270 | 374 8.73 56.35 12.82 | piece=70 small=70 large=116 | - | 1 bakery meat gluten dairy egg
Danish pastry; pastry; danish | Pan danés; bollería; factura | Folhado doce | fndds 53510000 | 403 7 44.6 22.4 | piece=70 small=56 large=142 | - | 1 bakery vegetarian gluten dairy egg nuts
Puff pastry | Hojaldre | Massa folhada | fndds 53452400 | 558 7.4 45.7 38.5 | piece~40 | - | 0 bakery vegetarian gluten dairy
Mille-feuille | Milhojas | Mil-folhas | fndds 53452420 | 410 5.68 30.09 29.72 | piece~90 | - | 0 bakery vegetarian gluten dairy egg
Éclair; cream puff | Éclair; profiterol | Bomba de creme; carolina | fndds 53420000 | 280 4.2 11.05 24.39 | piece=70 | - | 0 bakery vegetarian gluten dairy egg soy
Fruit turnover | Empanada dulce | Folhado de fruta | fndds 53450000 | 316 3 42.6 16.1 | piece~85 | - | 0 bakery vegetarian gluten dairy egg
Pancakes | Panqueques; tortitas; hot cakes; hotcakes; panquecas | Panqueca americana; panqueca | fndds 55101000 | 282 7.41 35.32 12.07 | serving~120 piece~40 | - | 2 bakery vegetarian gluten dairy egg
Whole grain pancakes; ~oat pancakes; ~protein pancakes; ~kodiak cakes | Panqueques integrales; ~tortitas de avena; ~hot cakes de avena; ~panqueques de avena | Panqueca integral; ~panqueca de aveia | fndds 55105200 | 273 7.86 32.9 12.29 | serving~120 piece~40 | - | 1 bakery vegetarian gluten dairy egg
Fruit pancakes; blueberry pancakes; banana pancakes | Panqueques de fruta; tortitas de plátano | Panqueca de fruta; panqueca de banana | fndds 55103000 | 232 5.86 30.63 9.54 | serving~135 piece~45 | - | 1 bakery vegetarian gluten dairy egg
Waffle | Waffle; gofre | Waffle | fndds 55200010 | 309 7.42 48.39 9.49 | piece=75 small=40 large=125 | - | 1 bakery vegetarian gluten dairy egg soy
French toast | Tostada francesa; torrija | Rabanada | fndds 55301000 | 273 10.36 32.34 11.38 | slice=65 | - | 1 bakery vegetarian gluten dairy egg
Crêpe | Crepe; crepa | Crepe | fndds 55401000 | 224 8.85 22.02 11.29 | piece~50 | - | 1 bakery vegetarian gluten dairy egg
Chocolate crêpe | Crepe de chocolate | Crepe de chocolate | fndds 53430100 | 170 4.87 22.92 6.52 | piece=80 | - | 0 bakery vegetarian gluten dairy egg nuts soy
`;

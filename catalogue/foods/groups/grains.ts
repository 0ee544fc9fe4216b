export const grains = `
Cooked white rice; cooked rice; cooked basmati rice; cooked jasmine rice; plain rice | Arroz blanco cocido; arroz cocido; arroz basmati; arroz jazmín | Arroz branco cozido; arroz cozido; arroz basmati | sr28 20045 | 130 2.69 28.17 0.28 | cup=158 heaped~25 plate~250 bowl~200 | 0.67 | 3 grains vegan
Dry white rice; raw rice; raw basmati rice; raw jasmine rice | Arroz blanco crudo; arroz crudo | Arroz branco cru; arroz cru | sr28 20044 | 365 7.13 79.95 0.66 | serving~70 cup=185 | 0.78 | 2 grains vegan
Cooked brown rice; wholegrain rice | Arroz integral cocido | Arroz integral cozido | sr28 20037 | 123 2.74 25.58 0.97 | cup=202 heaped~25 plate~250 bowl~200 | 0.85 | 3 grains vegan
Dry brown rice | Arroz integral crudo | Arroz integral cru | sr28 20036 | 367 7.54 76.25 3.2 | serving~70 cup=185 | 0.78 | 1 grains vegan
Cooked parboiled rice | Arroz vaporizado cocido; arroz parboil | Arroz parboilizado cozido | sr28 20047 | 123 2.91 26.05 0.37 | cup=158 heaped~25 | 0.67 | 1 grains vegan
Cooked wild rice | Arroz salvaje cocido | Arroz selvagem cozido | sr28 20089 | 101 3.99 21.34 0.34 | cup=164 | 0.69 | 0 grains vegan
Sticky rice; glutinous rice | Arroz glutinoso | Arroz glutinoso | fndds 56205190 | 96 2.01 20.97 0.19 | cup=174 | 0.74 | 0 grains vegan
Rice cooked with oil | Arroz graneado | Arroz refogado | fndds 56205002 | 151 2.6 27.19 3.12 | cup=163 heaped~25 | 0.69 | 1 grains vegan
Cooked pasta; cooked spaghetti; cooked penne; cooked macaroni; fusilli; linguine; white pasta | Pasta cocida; espaguetis cocidos; macarrones cocidos; fideos cocidos; tallarines; spaghetti | Macarrão cozido; massa cozida; espaguete cozido; penne; esparguete; ~macarrão alho e óleo | sr28 20121 | 158 5.8 30.86 0.93 | cup=124 plate~250 bowl~250 heaped~25 | 0.52 | 3 grains vegan gluten
Dry pasta; dry spaghetti; dry penne; dry macaroni | Pasta cruda; pasta seca; espaguetis crudos; macarrones crudos; fideos crudos | Macarrão cru; massa crua; espaguete cru | sr28 20120 | 371 13.04 74.67 1.51 | serving~80 cup=91 | 0.38 | 2 grains vegan gluten
Cooked whole wheat pasta; wholemeal pasta; whole wheat spaghetti | Pasta integral cocida; fideos integrales; espaguetis integrales; macarrones integrales | Macarrão integral cozido; massa integral | sr28 20125 | 149 5.99 30.07 1.71 | cup=117 plate~250 | 0.49 | 2 grains vegan gluten
Dry whole wheat pasta | Pasta integral cruda | Macarrão integral cru | sr28 20124 | 352 13.87 73.37 2.93 | serving~80 cup=91 | 0.38 | 1 grains vegan gluten
Cooked gluten-free pasta | Pasta sin gluten cocida | Macarrão sem glúten cozido | sr28 20657 | 179 3.2 38.05 1 | cup=141 | 0.6 | 1 grains vegan
Cooked egg noodles; noodles; tagliatelle | Fideos al huevo cocidos; noodles | Macarrão com ovos cozido; talharim | sr28 20110 | 138 4.54 25.16 2.07 | cup=160 | 0.68 | 1 grains vegetarian gluten egg
Cooked rice noodles | Fideos de arroz cocidos | Macarrão de arroz cozido; bifum | sr28 20134 | 108 1.79 24.01 0.2 | cup=176 | 0.74 | 1 grains vegan
Cooked soba noodles; soba | Fideos soba cocidos | Macarrão soba cozido | sr28 20115 | 99 5.06 21.44 0.1 | cup=114 | 0.48 | 0 grains vegan gluten
Glass noodles | Fideos de cristal | Macarrão harusame | fndds 56116990 | 84 0.04 20.66 0.01 | cup=190 | 0.8 | 0 grains vegan
Potato gnocchi; gnocchi | Ñoquis; ñoquis de papa; gnocchi | Nhoque; nhoque de batata | fndds 58122220 | 135 2.44 17.2 6.33 | cup=188 plate~250 | 0.79 | 1 grains vegetarian gluten dairy egg
Rolled oats; oats; dry oats; porridge oats; quick oats; dry oatmeal | Avena en hojuelas; avena; copos de avena; avena cruda; avena arrollada | Aveia em flocos; aveia; aveia crua | sr28 08120 | 379 13.15 67.7 6.52 | serving~40 cup=81 tbsp~8 heaped~15 bowl~50 | 0.34 | 3 grains vegan gluten
Cooked oatmeal; porridge; cooked oats; oatmeal | Avena cocida; gachas de avena; porridge | Aveia cozida; papas de aveia | sr28 08121 | 71 2.54 12 1.52 | cup=234 bowl~240 tbsp=14.6 | 0.99 | 2 grains vegan gluten
Oatmeal made with milk; porridge with milk; oatmeal with milk; ~overnight oats | Avena cocida con leche; gachas de avena con leche; ~overnight oats | Mingau de aveia; mingau; ~overnight oats | fndds 56203066 | 116 5.56 16.23 3.25 | cup=240 bowl~250 | 1.01 | 2 grains vegetarian gluten dairy
Oatmeal made with plant milk | Avena cocida con bebida vegetal; gachas de avena con bebida vegetal | Mingau de aveia com leite vegetal | fndds 56203076 | 95 3.35 14.42 2.71 | cup=240 bowl~250 | 1.01 | 1 grains vegan gluten nuts soy
Flavoured instant oatmeal; flavored instant oatmeal; instant oatmeal | Avena instantánea de sabores preparada | Mingau de aveia instantâneo | fndds 56203130 | 102 2.44 20.23 1.25 | cup=240 packet~160 | 1.01 | 1 grains vegetarian gluten dairy
Oat bran | Salvado de avena | Farelo de aveia | sr28 20033 | 246 17.3 66.22 7.03 | serving~30 heaped~10 cup=94 | 0.4 | 1 grains vegan gluten
Oat flour | Harina de avena | Farinha de aveia | sr28 20132 | 404 14.66 65.7 9.12 | serving~40 heaped~15 cup=104 | 0.44 | 1 grains vegan gluten
Wheat bran | Salvado de trigo | Farelo de trigo | sr28 20077 | 216 15.55 64.51 4.25 | tbsp~3.6 cup=58 | 0.25 | 0 grains vegan gluten
Wheat germ | Germen de trigo | Gérmen de trigo | sr28 20078 | 360 23.15 51.8 9.72 | tbsp~7.2 cup=115 | 0.49 | 0 grains vegan gluten
Cooked quinoa | Quinoa cocida; quinua cocida | Quinoa cozida | sr28 20137 | 120 4.4 21.3 1.92 | cup=185 | 0.78 | 2 grains vegan
Dry quinoa | Quinoa cruda; quinua cruda | Quinoa crua | sr28 20035 | 368 14.12 64.16 6.07 | serving~60 cup=170 | 0.72 | 1 grains vegan
Cooked couscous | Cuscús cocido; couscous | Cuscuz marroquino cozido | sr28 20029 | 112 3.79 23.22 0.16 | cup=157 | 0.66 | 2 grains vegan gluten
Dry couscous | Cuscús crudo | Cuscuz marroquino cru | sr28 20028 | 376 12.76 77.43 0.64 | serving~60 cup=173 | 0.73 | 0 grains vegan gluten
Brazilian corn couscous | Cuscús de maíz | Cuscuz de milho; cuscuz; cuscuz nordestino | taco 533 | 113 2.2 25.3 0.7 | serving~135 slice~100 heaped~25 cup~160 | 0.68 | 2 grains vegan
Cooked bulgur; bulgur wheat | Bulgur cocido; trigo burgol | Trigo para quibe cozido; triguilho | sr28 20013 | 83 3.08 18.58 0.24 | cup=182 tbsp=8.4 | 0.77 | 1 grains vegan gluten
Cooked pearl barley; barley | Cebada cocida | Cevadinha cozida; cevada | sr28 20006 | 123 2.26 28.22 0.44 | cup=157 | 0.66 | 1 grains vegan gluten
Cooked buckwheat | Trigo sarraceno cocido | Trigo-sarraceno cozido | sr28 20010 | 92 3.38 19.94 0.62 | cup=168 | 0.71 | 1 grains vegan
Cooked millet | Mijo cocido | Painço cozido | sr28 20032 | 119 3.51 23.67 1 | cup=174 | 0.74 | 0 grains vegan
Cooked spelt | Espelta cocida | Espelta cozida | sr28 20141 | 127 5.5 26.44 0.85 | cup=194 | 0.82 | 0 grains vegan gluten
Amaranth | Amaranto; kiwicha | Amaranto | sr28 20001 | 371 13.56 65.25 7.02 | serving~30 cup=193 | 0.82 | 1 grains vegan
Cooked polenta | Polenta cocida | Polenta cozida; angu | taco 62 | 103 2.3 23.3 0.3 | serving~150 cup~240 slice~60 | 1.01 | 1 grains vegan
Grits | Sémola de maíz cocida | Canjiquinha cozida; xerém | fndds 56201051 | 58 1.2 12.41 0.28 | cup=240 | 1.01 | 0 grains vegan
Cream of wheat | Sémola de trigo cocida | Mingau de sêmola | fndds 56207016 | 51 1.45 10.57 0.21 | cup=240 | 1.01 | 0 grains vegan gluten
Cream of rice | Crema de arroz cocida | Mingau de arroz | fndds 56205050 | 69 1.17 15.28 0.09 | cup=240 | 1.01 | 1 grains vegan
Dry cream of rice | Crema de arroz en polvo | Creme de arroz em pó; creme de arroz | taco 27 | 386 7 83.9 1.2 | serving~40 tbsp~10 | 0.68 | 0 grains vegan
Hominy | Maíz pozolero; mote | Milho de canjica cozido | sr28 20030 | 72 1.48 14.26 0.88 | cup=165 | 0.7 | 0 grains vegan
Wheat flour; flour; all purpose flour; plain flour | Harina de trigo; harina | Farinha de trigo | sr28 20081 | 364 10.33 76.31 0.98 | tbsp~7.8 cup=125 | 0.53 | 1 grains vegan gluten
Whole wheat flour | Harina integral | Farinha de trigo integral | sr28 20080 | 340 13.21 71.97 2.5 | tbsp~7.5 cup=120 | 0.51 | 1 grains vegan gluten
Rice flour | Harina de arroz | Farinha de arroz | sr28 20061 | 366 5.95 80.13 1.42 | tbsp~9.9 cup=158 | 0.67 | 0 grains vegan
Cornmeal | Harina de maíz | Fubá; farinha de milho | sr28 20022 | 370 7.11 79.45 1.75 | tbsp~9.8 cup=157 | 0.66 | 1 grains vegan
Masa harina | Harina de maíz nixtamalizado | Farinha de milho nixtamalizado | sr28 20017 | 363 8.46 76.59 3.69 | tbsp~7.1 cup=114 | 0.48 | 0 grains vegan
Cornstarch; cornflour; ~maltodextrin | Fécula de maíz; maicena; ~maltodextrina | Amido de milho; maisena; ~maltodextrina | sr28 20027 | 381 0.26 91.27 0.05 | tbsp~8 cup=128 | 0.54 | 1 grains vegan
Chickpea flour | Harina de garbanzo | Farinha de grão-de-bico | sr28 16157 | 387 22.39 57.82 6.69 | tbsp~5.8 cup=92 | 0.39 | 0 grains vegan
Semolina | Sémola cruda | Semolina | sr28 20066 | 360 12.68 72.83 1.05 | tbsp~10.4 cup=167 | 0.71 | 0 grains vegan gluten
Breadcrumbs | Pan rallado; pan molido | Farinha de rosca; pão ralado | taco 34 | 371 11.4 75.8 1.5 | tbsp~7 | 0.47 | 1 grains vegetarian gluten dairy
Toasted cassava flour | Harina de yuca tostada; fariña | Farinha de mandioca; farinha | taco 122 | 365 1.2 89.2 0.3 | heaped~16 cup~150 | 0.63 | 2 grains vegan
Farofa | Farofa | Farofa; farofa temperada | taco 131 | 406 2.1 80.3 9.1 | serving~30 heaped~15 cup~150 | 0.63 | 2 grains meat soy
Tapioca starch | Almidón de yuca | Polvilho; polvilho doce | taco 146 | 351 0.4 86.8 0 | tbsp~8 | 0.54 | 0 grains vegan
Dry tapioca pearls | Perlas de tapioca | Sagu cru; tapioca granulada | sr28 20068 | 358 0.19 88.69 0.02 | serving~30 cup=152 | 0.64 | 0 grains vegan
Vital wheat gluten | Gluten de trigo | Glúten de trigo | sr28 48052 | 370 75.16 13.79 1.85 | tbsp~8 | 0.54 | 0 grains vegan gluten
Dry parboiled rice | Arroz vaporizado crudo | Arroz parboilizado cru | sr28 20046 | 374 7.51 80.89 1.03 | serving~70 cup=185 | 0.78 | 0 grains vegan
Uncooked fresh egg pasta | Pasta fresca cruda | Massa fresca crua | sr28 20093 | 288 11.31 54.73 2.3 | serving~125 | - | 0 grains vegetarian gluten egg
Dry egg noodles | Fideos al huevo crudos | Macarrão com ovos cru | sr28 20109 | 384 14.16 71.27 4.44 | serving~80 cup=38 | 0.16 | 0 grains vegetarian gluten egg
Dry rice noodles | Fideos de arroz crudos | Macarrão de arroz cru | sr28 20133 | 364 5.95 80.18 0.56 | serving~60 | - | 0 grains vegan
Dry instant noodles | Fideos instantáneos crudos | Macarrão instantâneo cru; miojo cru | taco 39 | 436 8.8 62.4 17.2 | packet~85 | - | 0 grains meat gluten egg soy
Dry bulgur | Bulgur crudo | Trigo para quibe cru | sr28 20012 | 342 12.29 75.87 1.33 | serving~60 cup=140 | 0.59 | 0 grains vegan gluten
Dry buckwheat | Trigo sarraceno crudo | Trigo-sarraceno cru | sr28 20009 | 346 11.73 74.95 2.71 | serving~60 cup=164 | 0.69 | 0 grains vegan
Dry pearl barley | Cebada cruda | Cevadinha crua | sr28 20005 | 352 9.91 77.72 1.16 | serving~60 cup=200 | 0.85 | 0 grains vegan gluten
Rye flour | Harina de centeno | Farinha de centeio | sr28 20064 | 349 10.88 75.43 1.52 | tbsp~6.4 cup=102 | 0.43 | 0 grains vegan gluten
Buckwheat flour | Harina de trigo sarraceno | Farinha de trigo-sarraceno | sr28 20011 | 335 12.62 70.59 3.1 | tbsp~7.5 cup=120 | 0.51 | 0 grains vegan
Flaked corn flour | Harina de maíz en copos | Farinha de milho flocada; flocão | taco 33 | 351 7.2 79.1 1.5 | serving~50 heaped~15 | - | 0 grains vegan
Milk cereal powder | Harina lacteada | Farinha láctea | taco 36 | 415 11.9 77.8 5.8 | serving~30 tbsp~8 | 0.54 | 0 grains vegetarian gluten dairy
`;

export const eggs = `
Egg; whole egg; raw egg | Huevo; huevo entero; huevo crudo; blanquillo | Ovo; ovo inteiro; ovo cru; ovo de galinha | sr28 01123 | 143 12.56 0.72 9.51 | egg=50 medium=44 cup=243 small=38 large=50 | 1.03 | 3 dairy vegetarian egg
Boiled egg; hard boiled egg; soft boiled egg | Huevo duro; huevo cocido; huevo pasado por agua | Ovo cozido | sr28 01129 | 155 12.58 1.12 10.61 | egg=50 cup=136 tbsp=8.5 large=50 | 0.57 | 3 dairy vegetarian egg
Scrambled eggs | Huevos revueltos; revuelto | Ovos mexidos | sr28 01132 | 149 9.99 1.61 10.98 | serving~122 egg=61 heaped~30 cup=220 tbsp=13.7 large=61 | 0.93 | 3 dairy vegetarian dairy egg
Fried egg; sunny side up egg; egg over easy | Huevo frito; huevo estrellado | Ovo frito; ovo estrelado | sr28 01128 | 196 13.61 0.83 14.84 | egg=46 large=46 | - | 3 dairy vegetarian egg
Poached egg | Huevo escalfado; huevo poché | Ovo pochê; ovo escalfado | sr28 01131 | 143 12.51 0.71 9.47 | egg=50 large=50 | - | 2 dairy vegetarian egg
Egg white; liquid egg whites | Clara de huevo; clara | Clara de ovo; clara | sr28 01124 | 52 10.9 0.73 0.17 | piece=33 cup=243 large=33 | 1.03 | 2 dairy vegetarian egg
Egg yolk; yolk | Yema de huevo; yema | Gema de ovo; gema | sr28 01125 | 322 15.86 3.59 26.54 | piece=17 cup=243 large=17 | 1.03 | 1 dairy vegetarian egg
Omelette; omelet; plain omelette | Omelette; tortilla francesa; omelet; tortilla | Omelete; omeleta | sr28 01130 | 154 10.57 0.64 11.66 | piece~122 egg=61 tbsp=15 | 1.01 | 2 dairy vegetarian dairy egg
Cheese omelette; cheese omelet | Omelette de queso; tortilla de queso | Omelete de queijo | fndds 32130110 | 212 12.64 1.4 17.36 | piece~140 cup=135 | 0.57 | 1 dairy vegetarian dairy egg
Ham and cheese omelette; ham and cheese omelet | Omelette de jamón y queso | Omelete de presunto e queijo | fndds 32130310 | 215 13.26 1.42 17.39 | piece~160 cup=135 | 0.57 | 1 dairy meat dairy egg
Ham omelette; meat omelet | Huevos con jamón; tortilla de jamón | Omelete de presunto | fndds 32130210 | 199 12.69 0.98 16.06 | serving~140 egg~70 cup=135 | 0.57 | 1 dairy meat dairy egg
Scrambled eggs with tomato | Huevos revueltos con tomate; huevos a la mexicana; huevos pericos | Ovos mexidos com tomate | fndds 32130400 | 165 10.29 1.47 13.19 | serving=150 egg=75 cup=135 | 0.57 | 1 dairy vegetarian dairy egg
Spanish omelette; potato omelet | Tortilla de patatas; tortilla española; tortilla de papas; tortilla | Tortilha espanhola; omelete de batata | fndds 32131200 | 172 10.41 2.97 13.18 | serving=150 slice~125 cup=135 | 0.57 | 2 dairy vegetarian dairy egg
Egg white omelette; egg white omelet; scrambled egg whites | Omelette de claras; tortilla de claras | Omelete de claras | fndds 32400080 | 52 10.67 2.35 0 | piece~130 cup=135 | 0.57 | 1 dairy vegetarian egg
Egg white and vegetable omelette | Omelette de claras con verduras | Omelete de claras com legumes | fndds 32400300 | 92 9.13 2.49 5.09 | piece~170 cup=135 | 0.57 | 1 dairy vegetarian egg
Huevos rancheros | Huevos rancheros | Ovos rancheiros | fndds 32105180 | 121 6.68 8.85 6.65 | serving=236 egg=118 cup=135 | 0.57 | 1 dairy vegetarian dairy egg
Eggs Benedict | Huevos benedictinos | Ovos beneditinos | fndds 32101500 | 288 13.81 8.48 22.1 | piece=155 | - | 0 dairy meat gluten dairy egg
Devilled egg; deviled egg | Huevo relleno | Ovo recheado | fndds 32102000 | 198 11.52 1.07 15.9 | piece~31 | - | 0 dairy vegetarian egg soy
Egg salad; egg mayo | Ensalada de huevo | Salada de ovo | fndds 32103000 | 257 10.26 1.01 23.14 | serving=111 cup=222 | 0.94 | 1 dairy vegetarian egg soy
Quail eggs | Huevos de codorniz | Ovos de codorna | sr28 01140 | 158 13.05 0.41 11.09 | serving~45 egg=9 | - | 1 dairy vegetarian egg
Duck egg | Huevo de pato | Ovo de pata | sr28 01138 | 185 12.81 1.45 13.77 | egg=70 | - | 0 dairy vegetarian egg
Cooked egg white | Clara de huevo cocida; clara cocida | Clara de ovo cozida; clara cozida | fndds 31108110 | 52 10.67 2.35 0 | piece=33 cup=135 | 0.57 | 1 dairy vegetarian egg
Scrambled eggs without fat | Huevos revueltos sin aceite | Ovos mexidos sem óleo | fndds 32130070 | 143 12.36 0.96 9.93 | serving~110 egg~55 cup=135 | 0.57 | 0 dairy vegetarian egg
Egg fried without fat | Huevo a la plancha | Ovo frito sem óleo | fndds 31105010 | 143 12.36 0.96 9.93 | egg=50 cup=135 | 0.57 | 0 dairy vegetarian egg
Vegetable omelette; veggie omelette; veggie omelet; mushroom omelette | Omelette de verduras; tortilla de verduras; revuelto de champiñones; tortilla de calabacín; revuelto de setas | Omelete de legumes | fndds 32130490 | 167 10.55 1.5 13.21 | piece~160 egg~80 cup=135 | 0.57 | 1 dairy vegetarian dairy egg
Spinach omelette; spinach omelet | Omelette de espinacas; tortilla de espinacas | Omelete de espinafre | fndds 32130430 | 166 10.52 1.35 13.23 | piece=150 egg=75 cup=135 | 0.57 | 1 dairy vegetarian dairy egg
`;

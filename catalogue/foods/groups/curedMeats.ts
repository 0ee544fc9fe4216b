export const curedMeats = `
Ham; deli ham; cooked ham | Jamón cocido; jamón; jamón york; jamón dulce | Presunto; presunto cozido; fiambre | fndds 25230210 | 101 16.7 0.27 3.73 | slice~20 cup=140 | 0.59 | 3 meat meat
Dry-cured ham; prosciutto; serrano ham; parma ham | Jamón curado; jamón serrano; jamón crudo; prosciutto; ~jamón ibérico; ~lomo embuchado | Presunto cru; presunto de parma | fndds 22311450 | 195 27.8 0.3 8.32 | serving~30 slice~15 cup=56 | 0.24 | 2 meat meat
Deli turkey; turkey slices; smoked turkey | Fiambre de pavo; pechuga de pavo; pavo en lonchas; pavo | Peito de peru; peito de peru defumado | fndds 25230780 | 106 14.81 2.2 3.77 | slice~20 cup=140 | 0.59 | 2 meat meat
Turkey ham | Jamón de pavo | Presunto de peru; blanquet de peru | fndds 25230800 | 106 14.81 2.2 3.77 | slice~20 cup=140 | 0.59 | 1 meat meat
Deli chicken | Fiambre de pollo | Peito de frango defumado | fndds 25230320 | 98 17.4 2.92 1.86 | slice~20 cup=140 | 0.59 | 1 meat meat
Deli roast beef | Fiambre de res | Fiambre de rosbife | fndds 25231110 | 115 18.62 0.64 3.69 | slice~20 cup=140 | 0.59 | 0 meat meat
Ham steak; gammon | Jamón asado; lacón | Tênder | fndds 22311000 | 117 19.04 1.58 3.87 | serving~85 cup=135 | 0.57 | 1 meat meat
Bacon; cooked bacon; fried bacon; crispy bacon | Tocino; bacon; beicon; tocineta | Bacon; bacon frito | fndds 22600200 | 484 37.41 1.9 35.8 | serving~24 slice=8 cup=80 | 0.34 | 2 meat meat
Turkey bacon | Tocino de pavo | Bacon de peru | fndds 24208500 | 368 29.5 4.24 25.87 | serving=22 slice=11 cup=82 | 0.35 | 1 meat meat
Canadian bacon; back bacon | Lomo canadiense | Lombo canadense | fndds 22501010 | 146 28.31 1.8 2.78 | slice~14 | - | 0 meat meat
Pork sausage; sausage; breakfast sausage; bangers | Salchicha de cerdo; salchicha fresca | Salsicha fresca | fndds 25221405 | 325 18.53 1.42 27.25 | piece~45 cup=138 slice=15 | 0.58 | 2 meat meat gluten
Grilled pork linguiça | Chorizo parrillero; longaniza; chorizo criollo | Linguiça de porco; linguiça; linguiça toscana | taco 423 | 296 23.2 0 21.9 | piece~70 slice~10 | - | 2 meat meat
Chicken linguiça | Longaniza de pollo | Linguiça de frango | taco 420 | 244 18.2 0 18.4 | piece~70 | - | 1 meat meat
Smoked sausage | Salchicha ahumada | Linguiça defumada; linguiça calabresa; calabresa | sr28 07074 | 309 11.98 0.94 28.23 | piece=68 slice~10 | - | 1 meat meat
Turkey sausage; chicken sausage | Salchicha fresca de ave | Linguiça de peru | fndds 25221830 | 193 19.65 1.09 12.24 | piece~45 cup=138 slice=15 | 0.58 | 1 meat meat gluten
Frankfurter; wiener | Salchicha; salchicha de frankfurt; vienesa | Salsicha | fndds 25210110 | 310 11.7 2.89 28 | piece~45 cup=150 | 0.63 | 2 meat meat gluten dairy soy
Turkey frankfurter | Salchicha de pavo | Salsicha de peru | fndds 25210410 | 223 12.23 3.81 17.29 | piece~45 cup=150 | 0.63 | 1 meat meat gluten dairy soy
Chorizo | Chorizo | Chorizo; chouriço português | sr28 07019 | 455 24.1 1.86 38.27 | serving~30 slice~5 piece=60 | - | 2 meat meat
Bratwurst | Salchicha alemana; bratwurst | Salsichão | fndds 25220350 | 333 13.72 2.85 29.18 | piece~85 | - | 1 meat meat dairy
Italian sausage | Salchicha italiana | Linguiça italiana | fndds 25221350 | 317 18.2 2.15 26.2 | piece=75 cup=138 slice=15 | 0.58 | 1 meat meat
Polish sausage; kielbasa | Salchicha polaca | Linguiça polonesa | fndds 25221310 | 337 12.45 5.03 29.68 | serving~85 cup=138 slice=15 | 0.58 | 0 meat meat
Vienna sausage | Salchicha de Viena en lata | Salsicha em lata | fndds 25221910 | 230 10.5 2.6 19.4 | piece=16 cup=151 | 0.64 | 0 meat meat
Blood sausage; black pudding | Morcilla; moronga | Morcela; chouriço | sr28 07005 | 379 14.6 1.29 34.5 | serving~60 slice=25 piece~100 | - | 1 meat meat gluten
Salami | Salami; salame; salamín; ~salchichón; ~fuet | Salame | sr28 07072 | 378 21.07 0.72 31.65 | serving~30 slice~10 | - | 2 meat meat dairy
Pepperoni | Pepperoni | Pepperoni | fndds 25221250 | 504 19.25 1.18 46.28 | serving~28 slice=2 cup=140 | 0.59 | 1 meat meat
Mortadella | Mortadela | Mortadela | taco 424 | 269 12 5.8 21.6 | slice~15 | - | 2 meat meat nuts soy
Bologna | Boloña | Mortadela americana | fndds 25220410 | 281 10.34 6.31 23.77 | slice=28 cup=140 | 0.59 | 0 meat meat dairy
Pressed ham | Fiambre de cerdo; chopped | Apresuntado | taco 323 | 129 13.5 2.9 6.7 | slice~15 | - | 0 meat meat soy
Pastrami | Pastrami | Pastrami | fndds 25221215 | 147 21.8 0.36 5.82 | slice=28 cup=140 | 0.59 | 0 meat meat
Cured beef | Cecina curada | Carne curada | sr28 13350 | 153 31.1 2.76 1.94 | serving~30 slice~10 | - | 0 meat meat
Liver pâté; pâté | Paté; paté de hígado | Patê de fígado; patê | fndds 25112200 | 201 13.45 6.55 13.1 | tbsp~13.1 cup=210 | 0.89 | 1 meat meat gluten dairy egg
Canned luncheon meat; spam | Carne de cerdo enlatada | Fiambre enlatado | fndds 25230530 | 315 13.4 4.6 26.6 | slice=56 cup=140 | 0.59 | 0 meat meat
Beef jerky; jerky | Carne seca en tiras; jerky | Carne desidratada; jerky | fndds 21602100 | 410 33.2 11 25.6 | serving~28 piece~10 cup=90 | 0.38 | 1 meat meat gluten soy
`;

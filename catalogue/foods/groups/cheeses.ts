export const cheeses = `
Cheese; shredded cheese; grated cheese; ~halloumi; ~manchego | Queso; ~queso manchego; ~manchego; ~queso curado; ~queso semicurado; ~queso cremoso | Queijo; ~queijo coalho; ~queijo canastra | fndds 14010000 | 381 20.7 4.33 31.26 | slice=21 chunk~30 cube~10 cup=113 | 0.48 | 3 dairy vegetarian dairy
Cheddar; cheddar cheese | Queso cheddar; cheddar | Queijo cheddar; cheddar | sr28 01009 | 404 22.87 3.09 33.31 | slice~21 chunk~30 cube~10 cup=132 | 0.56 | 2 dairy vegetarian dairy
Mozzarella; mozzarella cheese | Mozzarella; queso mozzarella; muzzarella | Muçarela fresca | sr28 01026 | 300 22.17 2.19 22.35 | serving~30 slice~20 ball~125 cup=112 | 0.47 | 2 dairy vegetarian dairy
Brazilian mozzarella | Mozzarella brasileña | Queijo muçarela; muçarela; mussarela; queijo mussarela; mozarela | taco 463 | 330 22.6 3 25.2 | slice~20 chunk~30 cup~112 | 0.47 | 2 dairy vegetarian dairy
String cheese; part skim mozzarella; cheese stick | Mozzarella light; palito de queso | Muçarela light | fndds 14107030 | 296 23.7 4.44 20.4 | piece~28 slice=21 cup=113 | 0.48 | 1 dairy vegetarian dairy
Parmesan; parmesan cheese; parmigiano | Queso parmesano; parmesano | Queijo parmesão; parmesão | sr28 01033 | 392 35.75 3.22 25.83 | serving~10 tbsp~5 chunk~20 | 0.34 | 2 dairy meat dairy
Grated parmesan | Queso rallado; parmesano rallado | Queijo ralado; parmesão ralado | sr28 01032 | 420 28.42 13.91 27.84 | tbsp=5 cup=100 | 0.42 | 1 dairy meat dairy
Cottage cheese | Queso cottage; cottage | Queijo cottage; cottage | sr28 01012 | 98 11.12 3.38 4.3 | serving~110 heaped~30 pot~200 cup=210 | 0.89 | 2 dairy vegetarian dairy
Low-fat cottage cheese | Queso cottage light | Cottage light | sr28 01015 | 81 10.45 4.76 2.27 | serving~110 heaped~30 pot~200 cup=226 | 0.96 | 2 dairy vegetarian dairy
Fat-free quark; quark | Queso quark descremado; queso quark desnatado; ~queso fresco batido; ~queso batido | Queijo quark | fndds 14203010 | 72 10.34 6.66 0.29 | serving~125 cup~240 | 0.89 | 1 dairy vegetarian dairy
Cream cheese; philadelphia | Queso crema; queso de untar; philadelphia; queso untable | Cream cheese; queijo creme | sr28 01017 | 350 6.15 5.52 34.44 | serving~30 tbsp=14.5 cup=232 | 0.98 | 2 dairy vegetarian dairy
Light cream cheese | Queso crema light | Cream cheese light | fndds 14303010 | 264 9.09 5.59 22.66 | serving=30 tbsp=15 cup=240 | 1.01 | 1 dairy vegetarian dairy
Requeijão cheese spread | Requesón cremoso brasileño | Requeijão; requeijão cremoso; ~catupiry; ~requeijão light | taco 468 | 257 9.6 2.4 23.4 | heaped~30 tbsp~15 | 1.01 | 2 dairy vegetarian dairy
Ricotta; ricotta cheese | Requesón; ricota | Ricota | sr28 01036 | 174 11.26 3.04 12.98 | serving~60 slice~30 cup=248 | 1.05 | 2 dairy vegetarian dairy
Part-skim ricotta | Requesón light; ricota magra | Ricota light | sr28 01037 | 138 11.39 5.14 7.91 | serving~60 cup=248 | 1.05 | 0 dairy vegetarian dairy
Queso fresco | Queso fresco; queso blanco; ~queso panela; ~queso de Burgos | Queijo fresco mexicano | sr28 01228 | 299 18.09 2.98 23.82 | serving~40 slice~30 cup=122 | 0.52 | 2 dairy vegetarian dairy
Minas cheese | Queso minas | Queijo minas frescal; queijo minas; queijo branco; queijo fresco | taco 461 | 264 17.4 3.2 20.2 | slice~30 | - | 2 dairy vegetarian dairy
Half-cured Minas cheese | Queso minas semicurado | Queijo meia cura; queijo minas padrão | taco 462 | 321 21.2 3.6 24.6 | slice~30 | - | 1 dairy vegetarian dairy
Prato cheese | Queso prato | Queijo prato | taco 467 | 360 22.7 1.9 29.1 | slice~20 | - | 2 dairy vegetarian dairy
Feta; feta cheese | Queso feta; feta | Queijo feta; feta | sr28 01019 | 264 14.21 4.09 21.28 | serving~30 cup=150 | 0.63 | 2 dairy vegetarian dairy
Gouda; gouda cheese | Queso gouda; gouda | Queijo gouda; gouda | sr28 01022 | 356 24.94 2.22 27.44 | slice~21 | - | 1 dairy vegetarian dairy
Edam; edam cheese | Queso edam; queso de bola | Queijo edam; queijo flamengo | sr28 01018 | 357 24.99 1.43 27.8 | slice~21 | - | 1 dairy vegetarian dairy
Swiss cheese; emmental; swiss | Queso emmental; queso suizo | Queijo suíço; emmental | sr28 01040 | 393 26.96 1.44 30.99 | slice~21 cup=132 | 0.56 | 1 dairy vegetarian dairy
Gruyère | Queso gruyer | Queijo gruyère | sr28 01023 | 413 29.81 0.36 32.34 | slice~21 cup=132 | 0.56 | 0 dairy meat dairy
Provolone | Queso provolone; provolone; provoleta | Queijo provolone; provolone | sr28 01035 | 351 25.58 2.14 26.62 | slice~21 cup=132 | 0.56 | 1 dairy vegetarian dairy
Brie; brie cheese | Queso brie; brie | Queijo brie; brie | sr28 01006 | 334 20.75 0.45 27.68 | chunk~30 cup=144 | 0.61 | 1 dairy vegetarian dairy
Camembert | Queso camembert | Queijo camembert | sr28 01007 | 300 19.8 0.46 24.26 | chunk~30 cup=246 | 1.04 | 0 dairy vegetarian dairy
Blue cheese; gorgonzola; stilton | Queso azul; gorgonzola | Queijo gorgonzola; gorgonzola; queijo azul | sr28 01004 | 353 21.4 2.34 28.74 | chunk~30 cup=135 | 0.57 | 1 dairy vegetarian dairy
Roquefort | Queso roquefort; roquefort | Queijo roquefort | sr28 01039 | 369 21.54 2 30.64 | chunk~30 | - | 0 dairy meat dairy
Goat cheese | Queso de cabra | Queijo de cabra | sr28 01157 | 364 21.58 0.12 29.84 | serving~30 slice~25 | - | 1 dairy vegetarian dairy
Pecorino romano; pecorino | Queso pecorino | Queijo pecorino | sr28 01038 | 387 31.8 3.63 26.94 | chunk~20 | - | 0 dairy meat dairy
Monterey Jack; pepper jack | Queso monterey jack | Queijo monterey jack | sr28 01025 | 373 24.48 0.68 30.28 | slice~21 cup=132 | 0.56 | 0 dairy vegetarian dairy
Muenster | Queso munster | Queijo munster | sr28 01030 | 368 23.41 1.12 30.04 | slice~21 cup=132 | 0.56 | 0 dairy vegetarian dairy
American cheese; processed cheese | Queso amarillo; queso americano; tranchete | Queijo processado | fndds 14410110 | 340 16.79 7.16 27.16 | slice=21 cup=113 | 0.48 | 1 dairy vegetarian dairy soy
Cheese triangle | Quesito | Queijo fundido; polenguinho | taco 465 | 303 9.4 5.7 27.4 | piece~17 | - | 1 dairy vegetarian dairy
Reduced-fat cheddar; light cheese; low fat cheese | Queso light | Queijo light | sr28 01260 | 309 27.35 4.06 20.41 | slice=21 | - | 1 dairy vegetarian dairy
Oaxaca cheese; asadero | Queso Oaxaca; queso asadero; quesillo | Queijo oaxaca | fndds 14131500 | 297 22.14 2.4 22.1 | serving~30 slice=21 cup=113 | 0.48 | 1 dairy vegetarian dairy
Chihuahua cheese | Queso chihuahua; queso menonita | Queijo chihuahua | sr28 01167 | 374 21.56 5.56 29.68 | serving~30 slice~21 cup=132 | 0.56 | 0 dairy vegetarian dairy
Cotija | Queso cotija | Queijo cotija | sr28 01267 | 366 20 3.97 30 | tbsp~7.5 | 0.51 | 0 dairy vegetarian dairy
Queso añejo | Queso añejo | Queijo añejo | sr28 01165 | 373 21.44 4.63 29.98 | serving~30 cup=132 | 0.56 | 0 dairy vegetarian dairy
Paneer | Paneer | Paneer | fndds 14110050 | 299 15.86 22.46 15.52 | serving~60 cup=246 | 1.04 | 1 dairy vegetarian dairy
Mexican cheese blend | Mezcla de quesos | Mix de queijos | fndds 14120010 | 362 21.92 2.4 29.34 | serving~30 cup=113 | 0.48 | 0 dairy vegetarian dairy
Colby | Queso colby | Queijo colby | sr28 01011 | 394 23.76 2.57 32.11 | slice~21 cup=132 | 0.56 | 0 dairy vegetarian dairy
Fontina | Queso fontina | Queijo fontina | sr28 01020 | 389 25.6 1.55 31.14 | slice~21 cup=132 | 0.56 | 0 dairy vegetarian dairy
Port Salut | Queso port salut | Queijo port salut | sr28 01034 | 352 23.78 0.57 28.2 | serving~30 slice~30 cup=132 | 0.56 | 0 dairy vegetarian dairy
Soft goat cheese; chèvre | Queso de cabra cremoso; rulo de cabra | Queijo de cabra cremoso | sr28 01159 | 264 18.52 0 21.08 | serving~30 slice~25 | - | 0 dairy vegetarian dairy
Queso seco | Queso seco | Queijo seco | sr28 01227 | 325 24.51 2.04 24.35 | serving~30 cup=97 | 0.41 | 0 dairy vegetarian dairy
`;

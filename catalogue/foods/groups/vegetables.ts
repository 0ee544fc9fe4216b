export const vegetables = `
Tomato | Tomate; jitomate | Tomate | sr28 11529 | 18 0.88 3.89 0.2 | medium=123 slice=20 cup=180 small=91 large=182 | 0.76 | 3 produce vegan
Cherry tomatoes; grape tomatoes | Tomates cherry; tomatitos | Tomate-cereja | fndds 74101000 | 20 0.82 4.04 0.31 | cup~150 piece=17 | 0.76 | 2 produce vegan
Cooked broccoli | Brócoli cocido; brécol | Brócolis cozido; brócolos | sr28 11091 | 35 2.38 7.18 0.41 | cup=156 piece~20 head~350 | 0.66 | 3 produce vegan
Raw broccoli | Brócoli crudo | Brócolis cru | sr28 11090 | 34 2.82 6.64 0.37 | cup=91 | 0.38 | 1 produce vegan
Boiled potato; white potato | Papa cocida; patata cocida | Batata cozida; batata inglesa | sr28 11367 | 86 1.71 20.01 0.1 | medium=167 heaped~30 cup=156 small=125 large=300 | 0.66 | 3 produce vegan
Baked potato; jacket potato | Papa asada; patata asada | Batata assada | sr28 11674 | 93 2.5 21.15 0.13 | medium=173 small=138 large=299 | - | 2 produce vegan
Raw potato | Papa cruda; patata cruda | Batata crua | sr28 11352 | 77 2.05 17.49 0.09 | medium=213 cup=150 | 0.63 | 1 produce vegan
Boiled sweet potato | Batata cocida; camote cocido; boniato cocido | Batata-doce cozida | sr28 11510 | 76 1.37 17.72 0.14 | medium=151 heaped~40 slice~40 cup~200 | 0.85 | 3 produce vegan
Baked sweet potato; roasted sweet potato | Batata asada; camote asado; boniato asado; camote al horno; batata al horno; boniato al horno | Batata-doce assada | sr28 11508 | 90 2.01 20.71 0.15 | medium=114 cup=200 small=60 large=180 | 0.85 | 2 produce vegan
Raw sweet potato | Batata cruda; camote crudo; boniato crudo | Batata-doce crua | sr28 11507 | 86 1.57 20.12 0.05 | medium=130 cup=133 | 0.56 | 1 produce vegan
Cooked cassava; yuca | Yuca cocida; mandioca | Mandioca cozida; aipim; macaxeira | taco 129 | 125 0.6 30.1 0.3 | serving~120 chunk~60 cup~160 heaped~30 | 0.68 | 2 produce vegan
Raw cassava | Yuca cruda | Mandioca crua | taco 130 | 151 1.1 36.2 0.3 | serving~120 | - | 0 produce vegan
Cooked arracacha | Arracacha cocida | Mandioquinha cozida; batata-baroa | taco 86 | 80 0.9 18.9 0.2 | serving~100 piece~80 heaped~30 | - | 1 produce vegan
Cooked yam | Ñame cocido | Inhame cozido; cará | sr28 11602 | 116 1.49 27.48 0.14 | serving~120 chunk~60 cup=136 | 0.57 | 1 produce vegan
Cooked taro | Malanga cocida | Taro cozido | sr28 11519 | 142 0.52 34.6 0.11 | serving~120 cup=132 | 0.56 | 0 produce vegan
Carrot; raw carrot; grated carrot; carrot sticks | Zanahoria; zanahoria cruda; zanahoria rallada | Cenoura; cenoura crua; cenoura ralada | sr28 11124 | 41 0.93 9.58 0.24 | medium=61 heaped~12 cup=128 small=50 large=72 slice=3 | 0.54 | 3 produce vegan
Cooked carrots | Zanahoria cocida | Cenoura cozida | sr28 11125 | 35 0.76 8.22 0.18 | serving~78 piece=46 cup=156 tbsp=9.7 | 0.66 | 2 produce vegan
Baby carrots | Zanahorias baby | Minicenoura | sr28 11960 | 35 0.64 8.24 0.13 | serving=85 piece=10 large=15 | - | 1 produce vegan
Lettuce; green leaf lettuce | Lechuga | Alface; alface crespa | sr28 11253 | 15 1.36 2.87 0.15 | cup=36 leaf~10 plate~70 bowl~70 head=360 | 0.15 | 3 produce vegan
Romaine lettuce; romaine | Lechuga romana; cogollo | Alface-romana | sr28 11251 | 17 1.23 3.29 0.3 | cup=47 leaf~10 | 0.2 | 1 produce vegan
Iceberg lettuce | Lechuga iceberg | Alface-americana | sr28 11252 | 14 0.9 2.97 0.14 | cup=72 leaf=8 head=539 | 0.3 | 1 produce vegan
Mixed greens; green salad; salad leaves; greens | Ensalada verde; hojas verdes; mézclum; ensalada de lechuga | Salada verde; salada de folhas; folhas verdes; salada de alface | fndds 75114000 | 21 1.31 3.43 0.21 | serving~60 bowl=70 plate=70 cup=35 | 0.15 | 2 produce vegan
Garden salad; salad; side salad; mixed salad | Ensalada mixta; ensalada; ensalada de lechuga y tomate | Salada mista; salada; salada de alface e tomate | fndds 75143000 | 24 1.07 4.58 0.2 | serving~110 bowl~150 plate~150 cup=73 | 0.31 | 3 produce vegan
Spinach; raw spinach; baby spinach | Espinacas; espinacas crudas | Espinafre; espinafre cru | sr28 11457 | 23 2.86 3.63 0.39 | cup=30 handful~25 | 0.13 | 2 produce vegan
Cooked spinach | Espinacas cocidas | Espinafre cozido | sr28 11458 | 23 2.97 3.75 0.26 | serving~90 cup=180 | 0.76 | 1 produce vegan
Sautéed spinach | Espinacas salteadas | Espinafre refogado | fndds 72125217 | 63 3.31 3.01 4.1 | serving~90 cup=185 | 0.78 | 1 produce vegan
Cucumber | Pepino | Pepino | sr28 11205 | 15 0.65 3.63 0.11 | serving~100 medium~200 slice~7 cup=104 | 0.44 | 2 produce vegan
Onion; raw onion; red onion | Cebolla; cebolla cruda; cebolla morada | Cebola; cebola crua; cebola roxa | sr28 11282 | 40 1.1 9.34 0.1 | serving~55 medium=110 cup=160 tbsp=10 small=70 large=150 slice=14 | 0.68 | 2 produce vegan
Sautéed onion; fried onion | Cebolla salteada; cebolla pochada | Cebola refogada | sr28 11286 | 132 0.95 7.86 10.8 | serving~45 cup=87 | 0.37 | 1 produce vegan
Spring onion; scallion; green onion | Cebolleta; cebolla de verdeo; cebollín | Cebolinha | sr28 11291 | 32 1.83 7.34 0.19 | medium=15 cup=100 tbsp=6 small=5 large=25 | 0.42 | 1 produce vegan
Shallot | Chalota | Chalota | sr28 11677 | 72 2.5 16.8 0.1 | piece~25 tbsp=10 | 0.68 | 0 produce vegan
Garlic | Ajo | Alho | sr28 11215 | 149 6.36 33.06 0.5 | clove=3 cup=136 | 0.57 | 2 produce vegan
Red bell pepper; bell pepper; red pepper; peppers | Pimiento rojo; pimiento; morrón; pimiento morrón | Pimentão vermelho; pimentão; pimento | sr28 11821 | 31 0.99 6.03 0.3 | medium=119 cup=149 tbsp=9.3 small=74 large=164 | 0.63 | 2 produce vegan
Green bell pepper; green pepper | Pimiento verde | Pimentão verde | sr28 11333 | 20 0.86 4.64 0.17 | medium=119 cup=149 tbsp=9.3 small=74 large=164 | 0.63 | 1 produce vegan
Yellow bell pepper; yellow pepper | Pimiento amarillo | Pimentão amarelo | sr28 11951 | 27 1 6.32 0.21 | medium~150 | - | 0 produce vegan
Sautéed peppers | Pimientos fritos; pimientos salteados | Pimentão refogado | sr28 11921 | 133 1.04 6.57 12.75 | serving~70 cup=106 | 0.45 | 0 produce vegan
Jarred red peppers | Pimientos en conserva; pimientos del piquillo | Pimentão em conserva | sr28 11943 | 23 1.1 5.1 0.3 | serving~50 piece~25 cup=192 tbsp=12 | 0.81 | 0 produce vegan
Jalapeño | Chile jalapeño; jalapeño | Pimenta jalapeño | sr28 11979 | 29 0.91 6.5 0.37 | piece=14 cup=90 | 0.38 | 1 produce vegan
Serrano pepper | Chile serrano | Pimenta serrano | sr28 11977 | 32 1.74 6.7 0.44 | piece=6.1 cup=105 | 0.44 | 0 produce vegan
Chili pepper | Chile; guindilla; ají | Pimenta vermelha; pimenta dedo-de-moça | sr28 11819 | 40 1.87 8.81 0.44 | piece~15 cup=150 | 0.63 | 1 produce vegan
Ancho chili | Chile ancho | Pimenta ancho | sr28 11978 | 281 11.86 51.42 8.2 | piece=17 | - | 0 produce vegan
Cooked zucchini; courgette | Calabacín cocido; calabacita; zapallito; zucchini | Abobrinha cozida; curgete | sr28 11478 | 15 1.14 2.69 0.36 | serving~120 medium=180 cup=180 | 0.76 | 2 produce vegan
Raw zucchini | Calabacín crudo | Abobrinha crua | sr28 11477 | 17 1.21 3.11 0.32 | medium=196 cup=124 small=118 large=323 slice=9.9 | 0.52 | 1 produce vegan
Sautéed zucchini | Calabacín salteado | Abobrinha refogada | taco 72 | 24 1.1 4.2 0.8 | serving~90 heaped~30 | - | 1 produce vegan
Cooked eggplant; aubergine | Berenjena cocida | Berinjela cozida | sr28 11210 | 35 0.83 8.73 0.23 | cup=99 medium~300 | 0.42 | 1 produce vegan
Raw eggplant | Berenjena cruda | Berinjela crua | sr28 11209 | 25 0.98 5.88 0.18 | cup=82 | 0.35 | 0 produce vegan
Cooked cauliflower | Coliflor cocida | Couve-flor cozida | sr28 11136 | 23 1.84 4.11 0.45 | cup=124 head~500 | 0.52 | 2 produce vegan
Raw cauliflower; cauliflower rice | Coliflor cruda; arroz de coliflor | Couve-flor crua; arroz de couve-flor | sr28 11135 | 25 1.92 4.97 0.28 | cup=107 | 0.45 | 1 produce vegan
Green beans; string beans; cooked green beans | Ejotes; judías verdes; chauchas; vainitas; judías verdes cocidas; ejotes cocidos | Vagem; feijão-verde; vagem cozida | sr28 11053 | 35 1.89 7.88 0.28 | cup=125 | 0.53 | 2 produce vegan
Asparagus; cooked asparagus | Espárragos; espárragos trigueros; espárragos cocidos | Aspargos; espargos; aspargos cozidos | sr28 11012 | 22 2.4 4.11 0.22 | serving~90 piece=15 cup=180 | 0.76 | 2 produce vegan
Canned asparagus | Espárragos en conserva; espárragos blancos | Aspargos em conserva | sr28 11015 | 19 2.14 2.46 0.65 | serving~90 piece=18 cup=242 | 1.02 | 0 produce vegan
Green peas; peas; frozen peas; cooked peas | Guisantes; arvejas; chícharos; guisantes cocidos | Ervilha; ervilha cozida | sr28 11305 | 84 5.36 15.63 0.22 | serving~80 cup=160 | 0.68 | 2 produce vegan
Canned peas; peas | Guisantes en lata; arvejas en lata; guisantes; arvejas | Ervilha em lata; ervilha | sr28 11308 | 68 4.47 11.36 0.8 | serving~80 can~170 cup=175 | 0.74 | 1 produce vegan
Snow peas; sugar snap peas; mangetout | Tirabeques | Ervilha-torta | sr28 11300 | 42 2.8 7.55 0.2 | serving~60 cup=98 | 0.41 | 1 produce vegan
Sweet corn; corn; corn on the cob; sweetcorn | Maíz dulce; elote; choclo; maíz; mazorca; ~esquites | Milho verde; milho | sr28 11168 | 96 3.41 20.98 1.5 | serving~80 ear=103 cup=149 | 0.63 | 2 produce vegan
Canned corn; corn; sweetcorn | Maíz en lata; maíz | Milho em lata; milho; milho verde | sr28 11172 | 67 2.29 14.34 1.22 | serving~80 can~170 cup=164 | 0.69 | 1 produce vegan
Mushrooms; raw mushrooms | Champiñones; hongos; champiñones crudos | Cogumelo; champignon; cogumelo cru | sr28 11260 | 22 3.09 3.26 0.34 | cup=70 piece=18 small=10 large=23 slice=6 | 0.3 | 2 produce vegan
Sautéed mushrooms; cooked mushrooms; fried mushrooms | Champiñones salteados; champiñones a la plancha | Cogumelo refogado; cogumelo cozido | fndds 75219033 | 70 3.5 5 4.05 | serving=80 cup=160 | 0.68 | 1 produce vegan
Portobello mushroom | Portobello | Cogumelo portobello | sr28 11243 | 29 3.28 4.44 0.58 | piece~80 cup=121 | 0.51 | 0 produce vegan
Shiitake mushrooms | Shiitake | Shiitake | sr28 11269 | 56 1.56 14.39 0.22 | serving~72 cup=145 | 0.61 | 0 produce vegan
Oyster mushrooms | Hongos ostra; setas; gírgolas | Shimeji; cogumelo-ostra | sr28 11987 | 33 3.31 6.09 0.41 | serving=86 cup=86 | 0.36 | 1 produce vegan
Cabbage; raw cabbage | Repollo; col; repollo crudo | Repolho; repolho cru | sr28 11109 | 25 1.28 5.8 0.1 | cup=89 | 0.38 | 2 produce vegan
Cooked cabbage | Repollo cocido | Repolho cozido | sr28 11110 | 23 1.27 5.51 0.06 | serving~75 cup=150 | 0.63 | 1 produce vegan
Red cabbage | Repollo morado; col lombarda | Repolho roxo | sr28 11112 | 31 1.43 7.37 0.16 | cup=89 | 0.38 | 1 produce vegan
Bok choy; pak choi | Pak choi | Pak choi | sr28 11117 | 12 1.56 1.78 0.16 | serving~85 cup=170 | 0.72 | 0 produce vegan
Napa cabbage | Col china | Couve-chinesa | sr28 11119 | 16 1.2 3.23 0.2 | cup=76 | 0.32 | 0 produce vegan
Brussels sprouts; cooked brussels sprouts | Coles de Bruselas | Couve-de-bruxelas | sr28 11099 | 36 2.55 7.1 0.5 | serving~84 piece=21 cup=156 | 0.66 | 1 produce vegan
Kale; raw kale | Kale; col rizada | Couve kale | sr28 11233 | 49 4.28 8.75 0.93 | serving~50 cup=16 | 0.07 | 2 produce vegan
Collard greens | Berza | Couve crua; couve-manteiga | taco 115 | 27 2.9 4.3 0.5 | serving~40 leaf~20 cup~36 | 0.15 | 1 produce vegan
Sautéed collard greens | Berza salteada | Couve refogada; couve | taco 116 | 90 1.7 8.7 6.6 | serving~60 heaped~20 cup~130 | 0.55 | 2 produce vegan
Swiss chard; chard | Acelgas | Acelga | sr28 11148 | 20 1.88 4.13 0.08 | serving~90 cup=175 | 0.74 | 1 produce vegan
Arugula; rocket | Rúcula; arúgula | Rúcula | sr28 11959 | 25 2.58 3.65 0.66 | cup=20 leaf=2 | 0.08 | 2 produce vegan
Watercress | Berros | Agrião | sr28 11591 | 11 2.3 1.29 0.1 | cup=34 | 0.14 | 1 produce vegan
Lamb's lettuce | Canónigos | Alface-de-cordeiro | sr28 11190 | 21 2 3.6 0.4 | cup=56 | 0.24 | 1 produce vegan
Escarole | Escarola | Escarola; chicória | sr28 11213 | 17 1.25 3.35 0.2 | cup=50 | 0.21 | 0 produce vegan
Belgian endive | Endibia | Endívia | sr28 11151 | 17 0.9 4 0.1 | piece=53 cup=90 | 0.38 | 0 produce vegan
Radicchio | Achicoria roja | Radicchio | sr28 11952 | 23 1.43 4.48 0.25 | cup=40 | 0.17 | 0 produce vegan
Celery | Apio | Salsão; aipo | sr28 11143 | 16 0.69 2.97 0.17 | stalk=40 cup=101 tbsp=7.5 | 0.43 | 1 produce vegan
Leek | Puerro; poro | Alho-poró; alho francês | sr28 11246 | 61 1.5 14.15 0.3 | piece=89 cup=89 slice=6 | 0.38 | 1 produce vegan
Fennel | Hinojo | Funcho | sr28 11957 | 31 1.24 7.3 0.2 | cup=87 | 0.37 | 0 produce vegan
Artichoke | Alcachofa; alcaucil | Alcachofra | sr28 11008 | 53 2.89 11.95 0.34 | medium=120 cup=168 | 0.71 | 1 produce vegan
Cooked beets; beetroot | Remolacha cocida; betabel; betarraga | Beterraba cozida | sr28 11081 | 44 1.68 9.96 0.18 | serving~85 piece=50 slice~12 cup=170 | 0.72 | 2 produce vegan
Raw beets | Remolacha cruda | Beterraba crua; beterraba ralada | sr28 11080 | 43 1.61 9.56 0.17 | piece=82 cup=136 | 0.57 | 1 produce vegan
Radishes | Rábanos; rabanitos | Rabanete | sr28 11429 | 16 0.68 3.4 0.1 | serving~45 piece=4.5 cup=116 small=2 large=9 slice=1 | 0.49 | 1 produce vegan
Turnip | Nabo | Nabo | sr28 11565 | 22 0.71 5.06 0.08 | serving~78 cup=156 | 0.66 | 0 produce vegan
Parsnip | Chirivía | Pastinaca | sr28 11299 | 71 1.32 17.01 0.3 | serving~78 cup=156 | 0.66 | 0 produce vegan
Rutabaga; swede | Colinabo | Rutabaga | sr28 11436 | 30 0.93 6.84 0.18 | serving~85 cup=170 | 0.72 | 0 produce vegan
Turnip greens | Hojas de nabo; grelos | Folhas de nabo; grelos | sr28 11569 | 20 1.14 4.36 0.23 | serving~72 cup=144 | 0.61 | 0 produce vegan
Cooked pumpkin | Calabaza cocida; zapallo; auyama | Abóbora cozida; jerimum; moranga | sr28 11423 | 20 0.72 4.9 0.07 | serving~120 chunk~50 cup=245 | 1.04 | 2 produce vegan
Raw pumpkin | Calabaza cruda | Abóbora crua | sr28 11422 | 26 1 6.5 0.1 | cup=116 | 0.49 | 0 produce vegan
Butternut squash; squash | Calabaza butternut; calabaza cacahuete; zapallo anco | Abóbora-manteiga | sr28 11486 | 40 0.9 10.49 0.09 | serving~120 cup=205 | 0.87 | 1 produce vegan
Kabocha squash | Calabaza kabocha | Abóbora cabotiá | taco 64 | 48 1.4 10.8 0.7 | serving~100 heaped~35 | - | 1 produce vegan
Chayote | Chayote | Chuchu; chuchu cozido | sr28 11150 | 24 0.62 5.09 0.48 | serving~80 heaped~25 cup=160 | 0.68 | 1 produce vegan
Okra | Okra; quimbombó | Quiabo; quiabo cozido | sr28 11279 | 22 1.87 4.51 0.21 | serving~80 cup=160 | 0.68 | 1 produce vegan
Scarlet eggplant | Jiló | Jiló | taco 127 | 27 1.4 6.2 0.2 | piece~30 | - | 0 produce vegan
Bur gherkin | Maxixe | Maxixe | taco 134 | 14 1.4 2.7 0.1 | piece~30 | - | 0 produce vegan
Nopales; cactus | Nopales; nopales cocidos | Palma; nopal | sr28 11964 | 15 1.35 3.28 0.05 | serving~75 piece=29 cup=149 | 0.63 | 1 produce vegan
Jicama | Jícama | Jacatupé | sr28 11603 | 38 0.72 8.82 0.09 | cup=130 slice=6 | 0.55 | 1 produce vegan
Tomatillo | Tomate verde; tomatillo | Tomatillo | sr28 11954 | 32 0.96 5.84 1.02 | medium=34 cup=132 | 0.56 | 0 produce vegan
Squash blossoms | Flor de calabaza | Flor de abóbora | sr28 11416 | 15 1.03 3.28 0.07 | cup=33 | 0.14 | 0 produce vegan
Bean sprouts | Brotes de soja; germinado | Broto de feijão; moyashi | fndds 75101000 | 30 3.04 5.94 0.18 | serving~50 cup=90 | 0.38 | 1 produce vegan soy
Alfalfa sprouts | Brotes de alfalfa | Broto de alfafa | fndds 75100500 | 23 3.99 2.1 0.69 | serving~15 cup=33 | 0.14 | 0 produce vegan
Mixed vegetables; cooked vegetables; cooked veggies; veg; mixed veg; frozen vegetables | Verduras cocidas; menestra; vegetales; verduras mixtas; menestra de verduras | Seleta de legumes | fndds 75311012 | 65 2.85 13.05 0.15 | cup=180 heaped~25 | 0.76 | 3 produce vegan
Steamed vegetable medley | Verduras al vapor | Legumes cozidos; verduras; vegetais; salada de legumes | taco 546 | 35 2 7.1 0.3 | serving~120 cup~150 heaped~25 | 0.63 | 2 produce vegan
Stir-fried vegetables; vegetable stir fry; sautéed vegetables | Verduras salteadas; salteado de verduras; wok de verduras | Legumes refogados; legumes salteados | fndds 75340020 | 71 2.01 9.65 2.84 | cup=132 heaped~25 | 0.56 | 2 produce vegan gluten soy
Ginger | Jengibre | Gengibre | sr28 11216 | 80 1.82 17.77 0.75 | tsp=2 cup=96 slice=2.2 | 0.41 | 1 produce vegan
Parsley | Perejil | Salsinha; salsa; cheiro-verde | sr28 11297 | 36 2.97 6.33 0.79 | tbsp=3.8 cup=60 | 0.25 | 1 produce vegan
Cilantro; coriander | Cilantro | Coentro | sr28 11165 | 23 2.13 3.67 0.52 | serving~4 cup=16 | 0.07 | 1 produce vegan
Basil | Albahaca | Manjericão | sr28 02044 | 23 3.15 2.65 0.64 | serving~5 cup=24 tbsp=2.6 | 0.1 | 1 produce vegan
Mint | Menta; hierbabuena | Hortelã | sr28 02065 | 44 3.29 8.41 0.73 | tbsp=5.7 | 0.39 | 0 produce vegan
Chives | Cebollino | Cebolinha-francesa | sr28 11156 | 30 3.27 4.35 0.73 | tbsp=3 | 0.2 | 0 produce vegan
Hearts of palm | Palmitos | Palmito | sr28 11961 | 28 2.52 4.62 0.62 | serving~66 piece=33 cup=146 | 0.62 | 1 pantry vegan
Green olives; olives | Aceitunas verdes; aceitunas; olivas | Azeitona verde; azeitona | sr28 09195 | 145 1.03 3.84 15.32 | serving~27 piece=2.7 | - | 2 pantry vegan
Black olives | Aceitunas negras | Azeitona preta | sr28 09193 | 115 0.84 6.26 10.68 | serving~27 piece~3.8 tbsp=8.4 small=3.2 large=4.4 | 0.57 | 1 pantry vegan
Pickle; gherkin; dill pickle | Pepinillo | Picles; pepino em conserva | sr28 11937 | 12 0.5 2.41 0.3 | piece=35 cup=143 slice=7 | 0.6 | 1 pantry vegan
Sauerkraut | Chucrut | Chucrute | fndds 75230000 | 40 0.9 4.16 2.53 | serving~70 cup=140 | 0.59 | 0 pantry vegan
Kimchi | Kimchi | Kimchi | sr28 11118 | 15 1.1 2.4 0.5 | serving~50 cup=150 | 0.63 | 1 pantry pescatarian fish shellfish
Capers | Alcaparras | Alcaparras | sr28 02054 | 23 2.36 4.89 0.86 | tbsp=8.6 | 0.58 | 0 pantry vegan
Pickled chilies | Chiles en vinagre | Pimenta em conserva | sr28 31034 | 22 0.8 4.56 0.4 | serving~20 cup=136 | 0.57 | 0 pantry vegan
Crushed tomatoes; canned tomatoes; passata | Tomate triturado; tomate en lata | Tomate pelado; passata | sr28 11693 | 32 1.64 7.29 0.28 | serving~120 cup~240 can~400 | 1.02 | 1 pantry vegan
Tomato paste | Concentrado de tomate; extracto de tomate | Extrato de tomate | sr28 11546 | 82 4.32 18.91 0.47 | tbsp=16 cup=264 | 1.12 | 1 pantry vegan
Sun-dried tomatoes | Tomates secos | Tomate seco | sr28 11956 | 213 5.06 23.33 14.08 | serving~20 piece=3 cup=110 | 0.46 | 0 pantry vegan
Dried seaweed; nori | Alga nori; algas | Alga nori | fndds 75232000 | 298 31.84 52.39 4.01 | serving=5 leaf~2.5 cup=15 | 0.06 | 0 pantry vegan
Sautéed broccoli; roasted broccoli | Brócoli salteado | Brócolis refogado | fndds 72201223 | 67 2.59 6.32 3.37 | cup=160 | 0.68 | 1 produce vegan
Sautéed green beans | Ejotes salteados; judías verdes salteadas | Vagem refogada | fndds 75205044 | 68 1.99 7.47 3.31 | cup=145 | 0.61 | 0 produce vegan
Sautéed cabbage | Repollo salteado | Repolho refogado | fndds 75211031 | 58 0.97 6.43 3.26 | serving~75 heaped~20 cup=155 | 0.66 | 0 produce vegan
Sautéed carrots; roasted carrots | Zanahoria salteada | Cenoura refogada | fndds 73102217 | 76 0.95 10.36 3.38 | serving=80 cup=160 | 0.68 | 0 produce vegan
Sautéed eggplant | Berenjena salteada | Berinjela refogada | fndds 75217020 | 51 1.03 6.13 2.92 | cup=100 slice=55 | 0.42 | 0 produce vegan
Raw asparagus | Espárragos crudos | Aspargos crus | sr28 11011 | 20 2.2 3.88 0.12 | serving~90 piece=16 cup=134 | 0.57 | 0 produce vegan
Raw green beans | Ejotes crudos; judías verdes crudas | Vagem crua | sr28 11052 | 31 1.83 6.97 0.22 | cup=100 | 0.42 | 0 produce vegan
Boiled onion | Cebolla cocida | Cebola cozida | sr28 11283 | 44 1.36 10.15 0.19 | serving=60 cup=210 tbsp=15 slice=12 | 0.89 | 0 produce vegan
Cooked red pepper; roasted peppers | Pimientos asados | Pimentão assado | sr28 11823 | 28 0.92 6.7 0.2 | serving~70 cup=136 tbsp=11.6 | 0.57 | 0 produce vegan
Cooked tomato | Tomate cocido | Tomate cozido | sr28 11530 | 18 0.95 4.01 0.11 | medium=123 cup=240 | 1.01 | 0 produce vegan
Cooked kale | Kale cocido | Couve kale cozida | sr28 11234 | 28 1.9 5.63 0.4 | serving~65 cup=130 | 0.55 | 0 produce vegan
Red leaf lettuce | Lechuga morada | Alface-roxa | sr28 11257 | 16 1.33 2.26 0.22 | cup=28 leaf~10 | 0.12 | 0 produce vegan
Celeriac | Apionabo | Aipo-rábano | sr28 11141 | 42 1.5 9.2 0.3 | serving~80 cup=156 | 0.66 | 0 produce vegan
Kohlrabi | Colirrábano | Couve-rábano | sr28 11241 | 27 1.7 6.2 0.1 | cup=135 slice=16 | 0.57 | 0 produce vegan
Cardoon | Cardo | Cardo | sr28 11123 | 22 0.76 5.33 0.11 | serving~100 | - | 0 produce vegan
Purslane | Verdolagas | Beldroega | sr28 11427 | 20 2.03 3.39 0.36 | cup=43 | 0.18 | 0 produce vegan
Chicory greens | Achicoria | Almeirão | taco 84 | 18 1.8 3.3 0.2 | serving~30 leaf~10 | - | 0 produce vegan
Poblano pepper; poblano | Chile poblano; rajas | Pimenta poblano | fndds 75122100 | 23 0.72 4.78 0.11 | piece~64 cup=150 | 0.63 | 0 produce vegan
`;

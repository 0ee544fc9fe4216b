export const breads = `
White bread; bread; sandwich bread | Pan de molde; pan blanco; pan de caja; pan lactal; pan bimbo | Pão de forma; pão branco | fndds 51101000 | 267 9.43 49.2 3.59 | slice=28 | - | 3 bakery vegetarian gluten dairy soy
French roll; Brazilian bread roll | Pan francés; pan; marraqueta | Pão francês; pão; pão de sal; pãozinho; cacetinho; carcaça; papo-seco | taco 53 | 300 8 58.6 3.1 | piece~50 slice~25 | - | 3 bakery vegan gluten
Whole wheat bread; wholemeal bread; brown bread; wheat bread; whole grain bread | Pan integral; pan de molde integral | Pão integral; pão de forma integral | fndds 51300110 | 254 12.3 43.1 3.55 | slice=36 | - | 3 bakery vegetarian gluten dairy soy
Toast; white toast; toasted bread | Pan tostado; tostada; tostada de pan | Pão de forma torrado; pão torrado | fndds 51101010 | 293 10.36 54.07 3.94 | slice=25 piece=25 | - | 3 bakery vegetarian gluten dairy soy
Whole wheat toast; wholemeal toast; brown toast; whole grain toast; wheat toast | Tostada integral; pan integral tostado; tostada de pan integral | Pão integral torrado; torrada integral | fndds 51300120 | 279 13.52 47.36 3.9 | slice=33 piece~30 | - | 2 bakery vegetarian gluten dairy soy
Baguette; French bread | Baguette; pan de barra; baguete; pan | Baguete | fndds 51107010 | 272 10.75 51.88 2.42 | chunk~50 slice~30 bar~250 | - | 2 bakery vegan gluten
Whole wheat baguette | Baguette integral; pan de barra integral | Pão francês integral; baguete integral | fndds 51301540 | 239 8.33 49.1 1.04 | chunk~50 slice~30 | - | 1 bakery vegan gluten
Sourdough bread; sourdough | Pan de masa madre | Pão de fermentação natural | fndds 51133010 | 272 10.75 51.88 2.42 | slice~50 | - | 2 bakery vegan gluten
Sourdough toast | Tostada de masa madre | Torrada de fermentação natural | fndds 51133020 | 299 11.81 57.01 2.66 | slice~45 | - | 1 bakery vegan gluten
Multigrain bread; seeded bread; granary bread | Pan multicereales; pan de semillas; pan multigrano; pan de cereales | Pão multigrãos; pão de grãos | fndds 51601020 | 265 13.36 43.34 4.23 | slice=36 | - | 2 bakery vegetarian gluten dairy nuts soy sesame
Rye bread; rye; rye toast | Pan de centeno | Pão de centeio | fndds 51401010 | 259 8.5 48.3 3.3 | slice=32 | - | 2 bakery vegan gluten
Pumpernickel | Pan negro de centeno | Pão preto | fndds 51404010 | 250 8.7 47.5 3.1 | slice=32 | - | 0 bakery vegan gluten
Oat bread | Pan de avena | Pão de aveia | fndds 51501010 | 269 8.4 48.5 4.4 | slice=28 | - | 1 bakery vegetarian gluten dairy
Gluten-free bread | Pan sin gluten | Pão sem glúten | fndds 51808000 | 248 4.31 45.78 5.24 | slice=28 | - | 1 bakery vegetarian egg soy
Italian bread; ciabatta | Pan italiano; chapata | Pão italiano; ciabatta | fndds 51109010 | 259 9.49 48.11 2.73 | slice=31 | - | 1 bakery vegan gluten sesame
Bakery bread | Pan de panadería; pan de pueblo; pan de campo | Pão artesanal | fndds 51000180 | 272 10.13 50.26 3.44 | slice=44 | - | 1 bakery vegetarian gluten dairy egg
Raisin bread | Pan de pasas | Pão de passas | fndds 51129010 | 270 8.82 52.21 3.26 | slice=28 | - | 0 bakery vegetarian gluten dairy egg
Potato bread | Pan de papa | Pão de batata | fndds 51127010 | 266 12.5 47.07 3.13 | slice=34 | - | 0 bakery vegetarian gluten dairy egg
Challah | Pan de huevo; jalá | Chalá | fndds 51119010 | 287 9.5 47.8 6 | slice=31 | - | 0 bakery vegetarian gluten egg
Cuban bread | Pan cubano | Pão cubano | fndds 51105010 | 272 10.75 51.88 2.42 | slice=20 | - | 0 bakery meat gluten
Brazilian soft bread | Pan sobado | Pão sovado | taco 54 | 311 8.4 61.5 2.8 | slice~40 | - | 1 bakery vegetarian gluten dairy egg
Corn sandwich bread | Pan de molde de maíz | Pão de milho | taco 51 | 292 8.3 56.4 3.1 | slice~30 | - | 0 bakery vegetarian gluten dairy egg
Dinner roll; bread roll; roll; bun | Panecillo; pan de leche; bollo de pan | Pão de leite; ~bisnaguinha | fndds 51150000 | 279 9.77 50.12 3.91 | piece=43 large=52 | - | 2 bakery vegetarian gluten dairy egg
Whole wheat roll | Panecillo integral | Pãozinho integral | fndds 51320500 | 273 8.6 46 6.3 | piece=43 large=52 | - | 1 bakery vegetarian gluten dairy
Bolillo | Bolillo; telera; birote | Pão bolillo | fndds 51158100 | 318 10.65 55.77 5.8 | piece~70 large=162 | - | 1 bakery meat gluten
Hamburger bun; burger bun | Pan de hamburguesa | Pão de hambúrguer | fndds 51154100 | 267 9.43 49.2 3.59 | piece=52 | - | 1 bakery vegetarian gluten dairy egg soy sesame
Hot dog bun | Pan de hot dog; pan de pancho | Pão de cachorro-quente | fndds 51154010 | 267 9.43 49.2 3.59 | piece=45 | - | 1 bakery vegetarian gluten dairy egg soy
Bagel; plain bagel; everything bagel | Bagel | Bagel | fndds 51180010 | 264 10.56 52.38 1.32 | piece=105 small=69 large=131 | - | 2 bakery vegetarian gluten egg sesame
Whole wheat bagel | Bagel integral | Bagel integral | fndds 51301750 | 250 10.2 48.89 1.53 | piece=105 small=69 large=131 | - | 0 bakery vegetarian gluten egg sesame
Cinnamon raisin bagel | Bagel de pasas | Bagel de passas | fndds 51180030 | 268 9.83 55.07 1.21 | piece=105 small=69 large=131 | - | 0 bakery vegetarian gluten egg
English muffin; crumpet | Muffin inglés | Muffin inglês | fndds 51186010 | 227 8.87 44.17 1.69 | piece=58 | - | 1 bakery vegetarian gluten dairy soy
Pita bread; pita; pitta; flatbread | Pan de pita; pan árabe; pita | Pão sírio; pão pita; pão árabe | fndds 51109100 | 275 9.1 55.7 1.2 | piece=57 small=28 large=85 | - | 2 bakery vegan gluten
Whole wheat pita | Pan de pita integral | Pão sírio integral | fndds 51301600 | 262 9.8 55.89 1.71 | piece=57 small=28 large=85 | - | 1 bakery vegan gluten
Naan; naan bread | Pan naan | Pão naan | fndds 51108100 | 311 11.09 50.23 7.28 | piece~90 | - | 1 bakery vegetarian gluten dairy egg
Chapati; roti | Chapati | Chapati | fndds 51300175 | 299 7.85 46.13 9.2 | piece=40 small=27 large=52 | - | 1 bakery vegetarian gluten dairy
Paratha | Paratha | Paratha | fndds 51300185 | 326 6.36 45.35 13.2 | piece~80 | - | 0 bakery vegetarian gluten dairy
Focaccia | Focaccia | Focaccia | fndds 51108010 | 249 8.77 35.82 7.89 | chunk=57 slice=57 | - | 1 bakery vegan gluten
Garlic bread | Pan de ajo | Pão de alho | fndds 51121015 | 349 8.34 41.64 16.58 | slice~37 | - | 1 bakery vegetarian gluten dairy soy
Brioche | Brioche; pan brioche | Brioche | fndds 51167000 | 427 8.96 36.31 27.46 | piece=77 slice~38 | - | 1 bakery vegetarian gluten dairy egg
Buttermilk biscuit | Bísquet | Pãozinho americano | fndds 52101000 | 370 7.08 42.82 18.92 | piece=45 | - | 1 bakery vegetarian gluten dairy
Scone | Scone | Scone | fndds 52105100 | 382 6.67 48.07 18.35 | piece=70 | - | 1 bakery vegetarian gluten dairy egg
Cornbread | Pan de maíz | Broa de milho; broa | fndds 52202060 | 287 6.55 42.87 9.8 | chunk=65 | - | 1 bakery vegetarian gluten dairy egg
Brazilian cheese bread; pão de queijo | Pan de queso; pão de queijo; ~chipá | Pão de queijo; pãozinho de queijo | taco 140 | 363 5.1 34.2 24.6 | piece~40 small~20 large~80 | - | 2 bakery vegetarian dairy egg
Crisp French bread toast | Tostada de pan francés; tostadita de pan francés | Torrada | taco 63 | 377 10.5 74.6 3.3 | piece~8 | - | 2 bakery vegan gluten
Melba toast | Tostada Melba; biscote | Torrada fina | fndds 51187000 | 390 12.1 76.6 3.2 | piece=5 | - | 1 bakery vegetarian gluten dairy
Breadsticks; grissini | Palitos de pan; grisines; colines; picos | Grissini | fndds 51184000 | 412 12 68.4 9.5 | serving=20 piece=5 small=5 | 0.19 | 1 bakery vegan gluten sesame
Croutons | Crutones; picatostes | Croutons | fndds 51185000 | 465 10.8 63.5 18.3 | serving~10 | 0.17 | 0 bakery vegetarian gluten dairy
Bruschetta | Bruschetta | Bruschetta | fndds 51136000 | 171 4.29 21.32 7.61 | piece=43 slice=43 | - | 0 bakery vegetarian gluten dairy
Corn tortilla | Tortilla de maíz; tortilla | Tortilha de milho | fndds 52215100 | 218 5.7 44.64 2.85 | tortilla~26 small=18 large=44 | - | 3 bakery vegan
Flour tortilla; tortilla; wrap; tortilla wrap | Tortilla de harina; tortilla de trigo; wrap | Tortilha de trigo; tortilha; wrap; rap10 | fndds 52215200 | 306 8.2 49.38 7.99 | tortilla=45 small=33 large=71 | - | 2 bakery meat gluten
Whole wheat tortilla; whole wheat wrap; wholemeal wrap | Tortilla integral; wrap integral | Tortilha integral; wrap integral; rap10 integral | fndds 52215260 | 310 9.76 45.89 9.76 | tortilla=45 small=33 large=71 | - | 2 bakery vegan gluten
Tostada shell | Tostada de maíz; tostada | Tostada de milho | sr28 18952 | 474 6.15 64.43 23.38 | piece=12.3 | - | 1 bakery vegan
Taco shell | Tortilla dura para taco | Casquinha de taco | fndds 52215300 | 476 6.41 63.49 21.79 | piece~13 | - | 0 bakery vegan
Arepa | Arepa; arepa de maíz | Arepa | sr28 36415 | 219 5.48 37.14 5.38 | piece=98 | - | 2 bakery vegetarian dairy
Cassava flatbread; casabe | Casabe | Beiju seco | fndds 71930200 | 299 2.54 71.22 0.52 | chunk~30 | - | 0 bakery vegan
Tapioca crepe with butter; tapioca crepe | Crepe de tapioca con mantequilla | Tapioca com manteiga; beiju | taco 551 | 348 0.1 63.6 10.9 | piece~70 heaped~20 | - | 2 bakery vegetarian dairy
Sprouted wheat bread; ezekiel bread | Pan de trigo germinado | Pão de trigo germinado | fndds 51300300 | 188 13.16 33.88 0 | slice~34 | - | 0 bakery vegan gluten soy
Light bread | Pan light | Pão light | fndds 51122000 | 207 8.7 44.3 2.5 | slice~23 | - | 0 bakery vegetarian gluten dairy soy
Wheat bread with cheese | Pan de trigo con queso | Pão de trigo com queijo | fndds 51111010 | 408 10.42 44.83 20.83 | slice=28 | - | 0 bakery vegetarian gluten dairy egg
Soda bread | Pan de soda | Pão de bicarbonato | fndds 52408000 | 301 6.48 51.07 8.96 | slice=74 | - | 0 bakery vegetarian gluten dairy egg
Sub roll | Pan para sándwich; pan de bocadillo | Pão de sanduíche | fndds 51157000 | 279 9.77 50.12 3.91 | piece~100 small=73 large=153 | - | 0 bakery vegetarian gluten dairy soy sesame
Matzo | Pan ácimo; matzá | Pão ázimo | fndds 54307000 | 395 10 83.7 1.4 | piece=28 | - | 0 bakery vegan gluten
Rice paper | Papel de arroz | Papel de arroz | fndds 54319500 | 323 5.91 72.26 1.11 | piece=5 | - | 0 bakery vegan
Phyllo dough; filo pastry | Masa filo | Massa filo | sr28 18338 | 299 7.1 52.6 6 | leaf=19 | - | 0 bakery vegan gluten
`;

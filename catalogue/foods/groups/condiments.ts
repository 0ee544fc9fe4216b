export const condiments = `
Mayonnaise; mayo | Mayonesa; mahonesa | Maionese | fndds 83107000 | 680 0.96 0.57 74.85 | tbsp=13.8 tsp~4.6 cup=220 | 0.93 | 2 pantry vegetarian egg soy
Light mayonnaise; light mayo | Mayonesa light | Maionese light | fndds 83204000 | 238 0.37 9.23 22.22 | tbsp=15.6 tsp~5.2 cup=250 | 1.06 | 1 pantry vegetarian egg soy
Vegan mayonnaise | Mayonesa vegana | Maionese vegana | fndds 83108000 | 232 0.3 16 19.2 | tbsp=14.1 tsp~4.7 cup=225 | 0.95 | 0 pantry vegan soy
Ketchup | Kétchup; cátsup | Ketchup; catchup | fndds 74401010 | 109 1.08 27.1 0.32 | tbsp=17 tsp~5.7 cup=272 | 1.15 | 2 pantry vegan
Mustard; dijon mustard | Mostaza | Mostarda | sr28 02046 | 60 3.74 5.83 3.34 | tsp=5 tbsp~15.6 cup=249 | 1.05 | 2 pantry vegan
Soy sauce | Salsa de soja; salsa de soya | Molho de soja; shoyu | sr28 16123 | 53 8.14 4.93 0.57 | tbsp=16 tsp=5.3 cup=255 | 1.08 | 2 pantry vegan gluten soy
Teriyaki sauce | Salsa teriyaki | Molho teriyaki | fndds 41420400 | 89 5.93 15.56 0.02 | tbsp=16 tsp~5.3 | 1.08 | 1 pantry vegan gluten soy sesame
Barbecue sauce; bbq sauce | Salsa barbacoa; salsa bbq | Molho barbecue | fndds 74406010 | 172 0.82 40.77 0.63 | tbsp=17 tsp~5.7 cup=272 | 1.15 | 1 pantry pescatarian gluten soy fish
Hot sauce; tabasco | Salsa picante | Molho de pimenta | fndds 75511010 | 12 1.29 0.8 0.76 | tsp~5.3 tbsp=16 | 1.08 | 1 pantry vegan
Sriracha | Sriracha | Sriracha | sr28 06631 | 93 1.93 19.16 0.93 | tsp=6.5 tbsp~19.5 | 1.32 | 1 pantry vegan
Salsa; red salsa | Salsa roja; salsa | Molho mexicano | fndds 74402150 | 34 1.44 6.74 0.19 | serving=32 tbsp=16 tsp~5.3 cup=256 | 1.08 | 2 pantry vegan
Salsa verde | Salsa verde | Molho verde mexicano | fndds 74402350 | 38 1.13 6.36 0.89 | serving~32 tbsp=15 tsp~5.1 cup=246 | 1.04 | 1 pantry vegan
Pico de gallo | Pico de gallo | Vinagrete de tomate; vinagrete; pico de gallo | fndds 74402110 | 17 0.71 3.7 0.14 | serving=32 tbsp~15 tsp~5 cup=240 | 1.01 | 1 pantry vegan
Tomato pasta sauce; tomato sauce; marinara; pasta sauce; marinara sauce | Salsa de tomate; tomate frito; tuco | Molho de tomate; molho vermelho; molho ao sugo | fndds 74404010 | 51 1.41 8.05 1.48 | serving~125 tbsp~16.3 tsp~5.4 cup=260 | 1.1 | 2 pantry vegetarian dairy
Bolognese sauce; meat sauce | Salsa boloñesa | Molho à bolonhesa | fndds 27162040 | 90 5.94 6.54 4.36 | serving~125 tbsp~16.3 tsp~5.4 cup=260 | 1.1 | 1 pantry meat dairy
Pesto | Pesto; salsa pesto | Molho pesto; pesto | fndds 81302070 | 580 8.61 5.67 59.17 | tbsp=16 tsp~5.3 | 1.08 | 1 pantry meat dairy nuts
Alfredo sauce | Salsa Alfredo | Molho Alfredo | fndds 14650160 | 150 2.12 1.77 15 | serving~60 tbsp~16.3 tsp~5.4 cup=260 | 1.1 | 0 pantry meat gluten dairy egg
White sauce; béchamel | Bechamel; salsa blanca | Molho branco; bechamel | fndds 13411000 | 144 3.84 9.21 10.2 | serving=60 tbsp~15 tsp~5 cup=240 | 1.01 | 1 pantry vegetarian gluten dairy
Cheese sauce | Salsa de queso | Molho de queijo | fndds 14650100 | 163 3.14 7.86 13.27 | serving~60 tbsp=16 tsp~5.3 | 1.08 | 0 pantry vegetarian gluten dairy
Gravy | Salsa de carne | Molho de carne | fndds 28520010 | 53 3.75 4.81 2.36 | serving=60 tbsp~15 tsp~5 cup=240 | 1.01 | 1 pantry meat gluten dairy soy
Mole sauce | Mole | Molho mole mexicano | fndds 28522000 | 75 0.98 10.77 3.82 | serving~60 tbsp=16 tsp~5.3 | 1.08 | 0 pantry meat gluten nuts peanut sesame
Tartar sauce | Salsa tártara | Molho tártaro | fndds 81302050 | 211 1 13.3 16.7 | tbsp=14 tsp~4.7 | 0.95 | 0 pantry vegetarian egg soy
Hollandaise | Salsa holandesa | Molho holandês | fndds 81302010 | 546 5.4 1.03 57.98 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry vegetarian dairy egg
Garlic sauce; aioli | Salsa de ajo; alioli | Molho de alho | fndds 81301000 | 683 1.43 2.87 74.02 | tbsp=16 tsp~5.3 | 1.08 | 1 pantry vegetarian dairy egg soy
Sweet and sour sauce | Salsa agridulce | Molho agridoce | fndds 91361010 | 154 0.27 38.22 0.02 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry vegan gluten soy
Hoisin sauce | Salsa hoisin | Molho hoisin | fndds 41420250 | 220 3.31 44.08 3.39 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry vegan gluten soy sesame
Oyster sauce | Salsa de ostras | Molho de ostra | fndds 28520100 | 51 1.35 10.92 0.25 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry pescatarian gluten soy shellfish
Fish sauce | Salsa de pescado | Molho de peixe | fndds 27150210 | 35 5.06 3.64 0.01 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry pescatarian fish shellfish
Peanut sauce; satay sauce | Salsa de maní; salsa de cacahuete | Molho de amendoim | fndds 42204050 | 257 6.31 22.02 16.02 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry pescatarian gluten peanut soy fish
Worcestershire sauce | Salsa inglesa | Molho inglês | fndds 41420450 | 77 0 19.17 0 | tsp~5.3 tbsp=16 | 1.08 | 0 pantry pescatarian gluten soy fish
Curry sauce | Salsa de curry | Molho curry | fndds 81312100 | 95 1.39 5.03 8.22 | serving~60 tbsp=16 tsp~5.3 | 1.08 | 0 pantry meat gluten dairy nuts
Vinaigrette; Italian dressing; balsamic vinaigrette | Vinagreta | Molho italiano para salada | fndds 83106000 | 240 0.41 12.12 21.12 | serving~30 tbsp=14.7 tsp~4.9 cup=235 | 0.99 | 2 pantry vegetarian dairy soy
Salad dressing; dressing | Aderezo; aliño | Molho para salada | fndds 83100100 | 430 1.32 5.9 44.54 | serving~30 tbsp=15.6 tsp~5.2 cup=250 | 1.06 | 1 pantry vegetarian dairy egg soy
Ranch dressing; ranch | Aderezo ranch | Molho ranch | fndds 83113500 | 430 1.32 5.9 44.54 | serving=30 tbsp=15 tsp~5 cup=240 | 1.01 | 1 pantry vegetarian dairy egg soy
Caesar dressing | Aderezo César; salsa César | Molho Caesar | fndds 83102000 | 542 2.17 3.3 57.85 | serving~30 tbsp=14.7 tsp~4.9 cup=235 | 0.99 | 1 pantry meat dairy egg soy fish
Honey mustard | Salsa de mostaza y miel | Molho de mostarda e mel | fndds 83105500 | 464 0.87 23.33 40.83 | serving~30 tbsp=15.6 tsp~5.2 cup=250 | 1.06 | 0 pantry vegetarian egg soy
Thousand Island dressing | Aderezo mil islas | Molho mil ilhas | fndds 83114000 | 379 1.09 14.64 35.06 | serving~30 tbsp=15.6 tsp~5.2 cup=250 | 1.06 | 0 pantry vegetarian egg soy
Blue cheese dressing | Aderezo de queso azul | Molho de gorgonzola | fndds 83101000 | 484 1.37 4.77 51.1 | serving~30 tbsp=15.3 tsp~5.1 cup=245 | 1.04 | 0 pantry vegetarian dairy egg soy
Light dressing | Aderezo light | Molho light | fndds 83200100 | 160 1.5 7 14 | serving~30 tbsp=16.2 tsp~5.4 cup=260 | 1.1 | 0 pantry vegetarian dairy egg soy
Fry sauce | Salsa rosa; salsa golf | Molho rosé | fndds 81308100 | 535 0.98 7.28 56.16 | tbsp=15 tsp~5 | 1.01 | 0 pantry vegetarian egg soy
Guacamole; guac | Guacamole | Guacamole | fndds 63409010 | 155 1.95 8.45 14.18 | serving=60 tbsp=15 tsp~5 | 1.01 | 2 pantry vegan
Tzatziki | Tzatziki | Tzatziki | fndds 11440060 | 91 5.22 4.1 6 | serving~30 tbsp=15 tsp~5 | 1.01 | 1 pantry vegetarian dairy
Baba ganoush | Baba ganoush | Babaganuche | fndds 75412030 | 183 4.8 8.15 14.98 | serving~30 tbsp=15 tsp~5 | 1.01 | 0 pantry vegan sesame
Tapenade | Tapenade | Tapenade | fndds 75510050 | 282 0.73 4.17 30.05 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry pescatarian fish
Chutney | Chutney | Chutney | fndds 63409020 | 246 0.33 60.6 0.06 | tbsp=16 tsp~5.3 | 1.08 | 0 pantry vegan
Pickle relish; relish | Relish de pepinillo | Relish de pepino | fndds 75503020 | 130 0.37 35.06 0.47 | tbsp=15 tsp~5 | 1.01 | 0 pantry vegan
Sofrito | Sofrito | Refogado de temperos | fndds 74420110 | 127 1.02 6.89 10.79 | tbsp~15 tsp~5 cup=240 | 1.01 | 0 pantry vegan
Miso | Miso | Missô | sr28 16112 | 198 12.79 25.37 6.01 | tbsp=17 tsp~5.7 cup=275 | 1.16 | 0 pantry vegan gluten soy
Yeast extract spread; marmite; vegemite | Extracto de levadura | Extrato de levedura | sr28 43406 | 185 23.88 20.42 0.9 | tsp=6 tbsp~18 | 1.22 | 0 pantry vegan gluten
Balsamic vinegar; balsamic | Vinagre balsámico; aceto | Vinagre balsâmico | sr28 02069 | 88 0.49 17.03 0 | tbsp=16 tsp=5.3 cup=255 | 1.08 | 1 pantry vegan
Cider vinegar; vinegar; apple cider vinegar | Vinagre de manzana; vinagre | Vinagre de maçã; vinagre | sr28 02048 | 21 0 0.93 0 | tbsp=14.9 tsp=5 cup=239 | 1.01 | 1 pantry vegan
Lemon juice | Jugo de limón; zumo de limón | Suco de limão puro; sumo de limão puro | sr28 09152 | 22 0.35 6.9 0.24 | tbsp~15.3 tsp~5.1 cup=244 | 1.03 | 1 pantry vegan
Salt | Sal | Sal | sr28 02047 | 0 0 0 0 | pinch~1 tsp=6 cup=292 tbsp=18 | 1.23 | 1 pantry vegan
Black pepper | Pimienta negra; pimienta | Pimenta-do-reino; pimenta | sr28 02030 | 251 10.39 63.95 3.26 | pinch~1 tsp=2.3 tbsp=6.9 | 0.47 | 1 pantry vegan
Cinnamon | Canela | Canela | sr28 02010 | 247 3.99 80.59 1.24 | tsp=2.6 pinch~1 tbsp=7.8 | 0.53 | 1 pantry vegan
Paprika | Pimentón; páprika | Páprica | sr28 02028 | 282 14.14 53.99 12.89 | tsp=2.3 pinch~1 tbsp=6.8 | 0.46 | 0 pantry vegan
Cumin | Comino | Cominho | sr28 02014 | 375 17.81 44.24 22.27 | tsp=2.1 pinch~1 tbsp=6 | 0.41 | 0 pantry vegan
Oregano | Orégano | Orégano | sr28 02027 | 265 9 68.92 4.28 | tsp=1 pinch=1 | 0.2 | 0 pantry vegan
Turmeric | Cúrcuma | Cúrcuma; açafrão-da-terra | sr28 02043 | 312 9.68 67.14 3.25 | tsp=3 pinch~1 tbsp=9.4 | 0.64 | 0 pantry vegan
Curry powder | Curry en polvo | Curry em pó | sr28 02015 | 325 14.29 55.83 14.01 | tsp=2 pinch~1 tbsp=6.3 | 0.43 | 0 pantry vegan
Chili powder | Chile en polvo | Pimenta em pó | sr28 02009 | 282 13.46 49.7 14.28 | tsp=2.7 pinch~1 tbsp=8 | 0.54 | 0 pantry vegan
Garlic powder | Ajo en polvo | Alho em pó | sr28 02020 | 331 16.55 72.73 0.73 | tsp=3.1 pinch~1 tbsp=9.7 | 0.66 | 0 pantry vegan
Vanilla extract | Extracto de vainilla | Extrato de baunilha | sr28 02050 | 288 0.06 12.65 0.06 | tsp=4.2 pinch~1 cup=208 tbsp=13 | 0.88 | 0 pantry vegan
Baking powder | Polvo de hornear; levadura química; levadura en polvo; levadura | Fermento em pó; fermento químico; fermento | sr28 18369 | 53 0 27.7 0 | tsp=4.6 tbsp~14 packet~16 pinch~1 | 0.93 | 0 pantry vegan
Dried yeast | Levadura seca | Fermento biológico seco | sr28 18375 | 325 40.44 41.22 7.61 | tsp=4 pinch~1 tbsp=12 | 0.81 | 0 pantry vegan
Chicken stock cube | Pastilla de caldo de pollo | Caldo de galinha em tablete | taco 325 | 251 6.3 10.6 20.4 | cube~10 pinch~1 | - | 0 pantry meat gluten soy
`;

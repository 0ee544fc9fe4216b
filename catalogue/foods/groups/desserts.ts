export const desserts = `
Ice cream; ~cookies and cream ice cream | Helado | Sorvete; gelado | fndds 13110000 | 221 3.57 26.36 11.3 | serving~100 ball=66 bowl~150 cup=135 slice=66 | 0.57 | 2 frozen vegetarian dairy egg nuts peanut soy
Vanilla ice cream | Helado de vainilla | Sorvete de creme; sorvete de baunilha | fndds 13110100 | 207 3.5 23.6 11 | serving~100 ball~66 bowl~150 cup=135 | 0.57 | 2 frozen vegetarian dairy egg
Chocolate ice cream | Helado de chocolate | Sorvete de chocolate | fndds 13110110 | 216 3.8 28.2 11 | serving~100 ball~66 bowl~150 cup=135 | 0.57 | 1 frozen vegetarian dairy egg soy
Light ice cream; ~halo top | Helado light | Sorvete light | fndds 13130100 | 174 4.38 25.44 6.14 | serving~100 ball~66 cup=135 | 0.57 | 0 frozen vegetarian dairy egg
Gelato | Gelato | Gelato | fndds 13110460 | 249 3.5 22.29 16.2 | serving~100 ball~66 cup=175 | 0.74 | 0 frozen vegetarian dairy egg nuts
Ice cream cone | Cono de helado; cucurucho | Casquinha de sorvete; casquinha | fndds 13120740 | 229 3.75 28.47 11.13 | piece=125 | - | 1 frozen vegetarian gluten dairy egg nuts soy
Chocolate-coated ice cream bar; ice cream bar; magnum | Bombón helado; magnum | Picolé com cobertura de chocolate; magnum | fndds 13120100 | 331 4.1 24.5 24.1 | piece~80 | - | 1 frozen vegetarian dairy egg nuts soy
Ice cream sandwich | Sándwich helado | Sanduíche de sorvete | fndds 13120500 | 264 4.28 35.88 11.8 | piece~70 | - | 0 frozen vegetarian gluten dairy egg soy
Sundae | Sundae | Sundae | fndds 13121000 | 243 3.7 31.94 11.16 | piece=180 cup=140 | 0.59 | 0 frozen vegetarian dairy egg nuts peanut soy
Banana split | Banana split | Banana split | fndds 13121120 | 199 2.42 32.59 6.88 | piece=490 | - | 0 prepared vegetarian dairy egg nuts peanut soy
Frozen yogurt; froyo | Yogur helado | Frozen de iogurte | fndds 11459990 | 127 3 21.6 3.6 | serving~100 ball~66 cup=175 | 0.74 | 1 frozen vegetarian dairy egg
Sorbet | Sorbete; nieve | Sorbet | fndds 63430150 | 110 0.79 27.12 0.05 | serving~100 ball~66 cup=200 | 0.85 | 1 frozen vegetarian egg
Fruit ice pop; popsicle; ice lolly | Paleta helada; polo; paleta | Picolé de fruta; picolé | fndds 63420105 | 106 0.81 25.4 0.06 | piece~70 | 1 | 1 frozen vegan
Dairy-free ice cream | Helado vegano | Sorvete vegano | fndds 41480020 | 159 0.87 18.24 9.27 | serving~100 ball~66 cup=165 | 0.71 | 0 frozen vegan nuts soy
Flan; crème caramel | Flan; flan de huevo | Flã | fndds 13210350 | 178 5.23 28.24 4.94 | piece~110 slice~100 cup=260 | 1.1 | 2 dairy vegetarian dairy egg
Custard | Natillas | Creme de ovos | fndds 13210300 | 97 5.08 10.97 3.64 | pot~125 cup=260 | 1.1 | 1 dairy vegetarian dairy egg
Crème brûlée | Crème brûlée; ~crema catalana | Crème brûlée; ~leite-creme | fndds 13210370 | 113 4.06 17.85 2.83 | piece~125 cup=260 | 1.1 | 0 dairy vegetarian dairy egg
Rice pudding | Arroz con leche | Arroz-doce | fndds 13210410 | 108 3.23 18.39 2.15 | serving=130 cup=260 | 1.1 | 1 dairy vegetarian dairy egg
Chocolate pudding; pudding | Pudin de chocolate; natillas de chocolate | Creme de chocolate; danette | fndds 13200110 | 142 2.09 23.01 4.6 | pot~110 cup=260 | 1.1 | 1 dairy vegetarian dairy egg soy
Vanilla pudding | Pudin de vainilla | Creme de baunilha | fndds 13210280 | 130 1.45 22.6 3.78 | pot~110 cup=260 | 1.1 | 0 dairy vegetarian dairy egg
Bread pudding | Budín de pan; capirotada | Pudim de pão | fndds 13210110 | 156 5.6 23.53 4.86 | serving~130 cup=200 | 0.85 | 0 dairy vegetarian gluten dairy egg nuts
Tapioca pudding | Pudin de tapioca | Pudim de tapioca | fndds 13230500 | 130 1.95 21.69 3.88 | pot=110 cup=260 | 1.1 | 0 dairy vegetarian dairy egg
Mousse; chocolate mousse | Mousse; mousse de chocolate | Mousse; musse; mousse de chocolate | fndds 13250000 | 212 4.2 16.23 15.12 | serving~100 cup=170 | 0.72 | 1 dairy meat dairy egg soy
Tiramisu | Tiramisú | Tiramisu; ~pavê | fndds 13252600 | 353 5.65 29.44 23.86 | serving~120 slice~120 cup=145 | 0.61 | 1 dairy vegetarian gluten dairy egg
Gelatin dessert; jello | Gelatina | Gelatina | fndds 91501010 | 60 1.22 14.19 0 | pot=120 cup=240 | 1.01 | 1 dairy meat
Sugar-free gelatin dessert; sugar free jello | Gelatina sin azúcar; gelatina light | Gelatina zero; gelatina diet | fndds 91511010 | 20 0.83 4.22 0 | pot=120 cup=240 | 1.01 | 1 dairy meat
Sweet hominy pudding | Mazamorra de maíz con leche | Canjica; mungunzá | taco 20 | 112 2.4 23.6 1.2 | bowl~200 cup~250 | 1.06 | 1 dairy vegetarian dairy nuts peanut
Sweet corn pudding | Majarete | Curau | taco 29 | 78 2.4 13.9 1.6 | pot~150 | - | 0 dairy vegetarian dairy nuts
Pamonha | Pamonha | Pamonha | taco 47 | 171 2.6 30.7 4.8 | piece~150 | - | 1 prepared vegetarian dairy
`;

export const brazilianDishes = `
Feijoada | Feijoada | Feijoada | taco 540 | 117 8.7 11.6 6.5 | serving~300 ladle~150 plate~350 heaped~30 cup~240 | 1.01 | 2 prepared meat
Feijão tropeiro | Frijol tropeiro | Feijão tropeiro; tropeiro | taco 539 | 152 10.2 19.6 6.8 | serving~150 heaped~30 cup~170 | 0.72 | 1 prepared meat egg
Baião de dois | Baião de dois | Baião de dois; baião | taco 527 | 136 6.2 20.4 3.2 | serving~200 heaped~30 cup~180 | 0.76 | 1 prepared meat dairy
Carreteiro rice | Arroz carretero | Arroz carreteiro | taco 526 | 154 10.8 11.6 7.1 | serving~200 heaped~30 cup~170 | 0.72 | 1 prepared meat
Chicken stroganoff | Strogonoff de pollo; ~ají de gallina | Estrogonofe de frango; strogonoff de frango; strogonoff; estrogonofe | taco 538 | 157 17.6 2.6 8 | serving~180 ladle~130 heaped~30 cup~240 | 1.01 | 2 prepared meat gluten dairy
Beef stroganoff; stroganoff | Strogonoff de carne | Estrogonofe de carne; strogonoff de carne | taco 537 | 173 15 3 10.8 | serving~180 ladle~130 heaped~30 cup~240 | 1.01 | 1 prepared meat gluten dairy
Coxinha | Coxinha | Coxinha; coxinha de frango | taco 386 | 283 9.6 34.5 11.8 | piece~80 small~25 large~130 | - | 2 prepared meat gluten dairy egg
Fried beef pastel | Pastel frito de carne | Pastel de carne; pastel | taco 56 | 388 10.1 43.8 20.1 | piece~90 small~30 | - | 2 prepared meat gluten egg
Fried cheese pastel | Pastel frito de queso | Pastel de queijo | taco 58 | 422 8.7 48.1 22.7 | piece~90 small~30 | - | 1 prepared meat gluten dairy egg
Brazilian chicken pie | Pastelito de pollo | Empada de frango; empada; empadinha; empadão de frango | taco 389 | 358 6.9 47.5 15.6 | piece~60 slice~120 | - | 1 prepared meat gluten dairy egg
Beef croquette | Croqueta de carne | Croquete de carne; croquete | taco 388 | 347 16.9 18.1 22.7 | piece~50 | - | 1 prepared meat gluten dairy egg
Fried kibbeh; kibbeh | Kibbe frito; kipe | Quibe frito; quibe; kibe | taco 442 | 254 14.9 12.3 15.8 | piece~70 | - | 1 prepared meat gluten
Baked kibbeh | Kibbe al horno | Quibe assado | taco 440 | 136 14.6 12.9 2.7 | chunk~100 | - | 1 prepared meat gluten
Rice fritter | Buñuelo de arroz | Bolinho de arroz | taco 530 | 274 8 41.7 8.3 | piece~40 | - | 0 prepared vegetarian gluten dairy egg
Acarajé | Acarajé | Acarajé | taco 525 | 289 8.3 19.1 19.9 | piece~120 | - | 1 prepared pescatarian nuts peanut shellfish
Vatapá | Vatapá | Vatapá | taco 554 | 255 6 9.7 23.2 | serving~120 heaped~35 | - | 0 prepared pescatarian gluten dairy nuts peanut fish shellfish
Bahian shrimp stew | Camarones a la bahiana | Camarão à baiana; ~bobó de camarão; ~moqueca de camarão | taco 531 | 101 7.9 3.2 6 | serving~200 ladle~130 | - | 0 prepared pescatarian nuts shellfish
Steak with fried egg | Bife a caballo | Bife a cavalo | taco 529 | 291 23.7 0 21.1 | steak~170 | - | 1 prepared meat egg
Brazilian chicken salad | Salpicón de pollo | Salpicão de frango; salpicão | taco 547 | 148 13.9 4.6 7.8 | serving~130 heaped~30 | - | 1 prepared meat dairy egg soy
Cuscuz paulista | Cuscús paulista | Cuscuz paulista | taco 534 | 142 2.6 22.5 4.6 | slice~100 | - | 0 prepared meat egg fish shellfish
Dobradinha | Dobradinha | Dobradinha | taco 536 | 125 19.8 0 4.4 | serving~220 ladle~140 | - | 0 prepared meat
Vaca atolada | Vaca atolada | Vaca atolada | taco 553 | 145 5.1 10.1 9.3 | serving~250 ladle~150 | - | 0 prepared meat
Virado à paulista | Virado à paulista | Virado à paulista | taco 555 | 307 10.2 14.1 25.6 | plate~350 | - | 0 prepared meat gluten egg
Barreado | Barreado | Barreado | taco 528 | 165 18.3 0.2 9.5 | serving~200 | - | 0 prepared meat
Sarapatel | Sarapatel | Sarapatel | taco 548 | 123 18.5 1.1 4.4 | serving~200 | - | 0 prepared meat
Tacacá | Tacacá | Tacacá | taco 550 | 47 7 3.4 0.4 | bowl~350 | - | 0 prepared pescatarian shellfish
Maniçoba | Maniçoba | Maniçoba | taco 543 | 134 10 3.4 8.7 | serving~200 | - | 0 prepared meat
Mashed pumpkin | Puré de calabaza; puré de zapallo | Quibebe; purê de abóbora | taco 544 | 86 8.6 6.6 2.7 | serving~120 heaped~35 | - | 0 prepared meat dairy
Chicken with turmeric | Pollo con cúrcuma | Frango com açafrão | taco 541 | 113 9.7 4.1 6.2 | serving~150 | - | 0 prepared meat
Cabbage rolls | Rollitos de repollo; niños envueltos | Charuto de repolho | taco 532 | 78 6.8 10.1 1.1 | serving~150 piece~50 | - | 0 prepared meat
Yakisoba | Yakisoba | Yakisoba | taco 556 | 113 7.5 18.3 2.6 | plate~350 cup~170 | 0.72 | 1 prepared meat gluten egg soy sesame
Fish escabeche | Pescado en escabeche | Peixe à escabeche | taco 309 | 142 11.8 5 8 | serving~130 | - | 0 prepared pescatarian gluten fish
`;

export const sandwiches = `
Sandwich | Sándwich; bocadillo; bocata; emparedado | Sanduíche; sandes | fndds 27500050 | 287 12.75 33.83 12.03 | sandwich=115 | - | 1 prepared meat gluten dairy egg soy
Ham and cheese sandwich; ham and cheese toastie | Sándwich de jamón y queso; sándwich mixto; tostado de jamón y queso; bocadillo de jamón y queso | Misto-quente; sanduíche de presunto e queijo; misto; tosta mista | fndds 27520220 | 213 14.08 22.43 7.46 | sandwich=135 | - | 2 prepared meat gluten dairy egg soy
Ham sandwich | Sándwich de jamón | Sanduíche de presunto | fndds 27520210 | 187 12.94 25.58 3.66 | sandwich=115 | - | 2 prepared meat gluten dairy egg soy
Ham sub | Bocadillo de jamón; torta de jamón | Baguete de presunto | fndds 27520255 | 178 13.34 22.85 3.66 | sandwich=130 | - | 1 prepared meat gluten dairy egg soy
Turkey sandwich | Sándwich de pavo; bocadillo de pavo | Sanduíche de peito de peru | fndds 27540010 | 189 12.03 26.51 3.68 | sandwich=115 | - | 2 prepared meat gluten dairy egg soy
Turkey and cheese sandwich | Sándwich de pavo y queso | Sanduíche de peru e queijo | fndds 27540040 | 214 14.17 21.56 7.64 | sandwich=135 | - | 1 prepared meat gluten dairy egg soy
Cheese sandwich | Sándwich de queso; bocadillo de queso | Sanduíche de queijo | fndds 14640000 | 297 12.46 31.89 13.29 | sandwich=102 | - | 1 prepared vegetarian gluten dairy soy
Grilled cheese sandwich; grilled cheese; cheese toastie | Sándwich de queso fundido | Queijo-quente | fndds 14640100 | 343 11.03 28.09 20.78 | sandwich=116 | - | 1 prepared vegetarian gluten dairy soy
Tuna sandwich; tuna salad sandwich; tuna mayo sandwich | Sándwich de atún; bocadillo de atún | Sanduíche de atum | fndds 27550720 | 218 9.86 18.33 11.76 | sandwich=180 | - | 2 prepared pescatarian gluten dairy egg soy fish
Tuna melt | Sándwich de atún y queso | Sanduíche de atum com queijo | fndds 27550730 | 233 10.96 16.94 13.5 | sandwich=200 | - | 0 prepared pescatarian gluten dairy egg soy fish
Grilled chicken sandwich | Sándwich de pollo; bocadillo de pollo; torta de pollo | Sanduíche de frango | fndds 27540195 | 216 21.82 19.69 4.84 | sandwich=140 slice=280 | - | 2 prepared meat gluten dairy egg soy sesame
Chicken salad sandwich | Sándwich de ensalada de pollo | Sanduíche natural de frango; sanduíche natural | fndds 27540120 | 246 12.42 18.32 13.7 | sandwich=180 | - | 1 prepared meat gluten dairy egg soy
Fried chicken sandwich; chicken burger; mcchicken | Hamburguesa de pollo | Hambúrguer de frango; mcchicken | fndds 27540146 | 281 12.17 27.48 13.46 | sandwich=140 slice=280 | - | 1 prepared meat gluten dairy egg soy sesame
Egg salad sandwich; egg mayo sandwich | Sándwich de ensalada de huevo | Sanduíche de pasta de ovo | fndds 32203010 | 260 9.98 17.07 16.62 | sandwich=180 | - | 1 prepared vegetarian gluten dairy egg soy
Egg sandwich | Sándwich de huevo | Sanduíche de ovo | fndds 34001100 | 228 10.46 26.1 9.05 | sandwich=115 | - | 1 prepared vegetarian gluten dairy egg soy
Breakfast muffin sandwich; egg mcmuffin; breakfast sandwich | Muffin de huevo y jamón | Muffin de ovo e presunto | fndds 34001330 | 222 12.17 19.32 10.74 | sandwich=145 | - | 1 prepared meat gluten dairy egg soy
Bacon, egg and cheese sandwich; bacon egg and cheese | Sándwich de huevo, tocino y queso | Sanduíche de ovo, bacon e queijo | fndds 34001130 | 278 13.08 17.74 17.16 | sandwich=180 | - | 0 prepared meat gluten dairy egg soy
BLT sandwich; blt | Sándwich BLT | Sanduíche BLT | fndds 27520610 | 231 10.89 29.71 7.54 | sandwich=105 | - | 1 prepared meat gluten dairy egg soy
Club sandwich | Sándwich club | Club sanduíche | fndds 27540123 | 222 15.08 23.09 7.48 | sandwich=130 | - | 1 prepared meat gluten dairy egg soy
Peanut butter and jelly sandwich; pb&j; pbj; pb&j sandwich | Sándwich de crema de cacahuete y mermelada | Sanduíche de pasta de amendoim e geleia | fndds 42302010 | 361 11.42 45.22 16.6 | sandwich=112 | - | 2 prepared vegetarian gluten dairy peanut soy
Peanut butter sandwich | Sándwich de crema de cacahuete | Sanduíche de pasta de amendoim | fndds 42301010 | 382 13.88 39.85 20.21 | sandwich=92 | - | 1 prepared vegetarian gluten dairy peanut soy
Roast beef sandwich | Sándwich de rosbif | Sanduíche de rosbife | fndds 27513010 | 194 13.87 25.76 3.64 | sandwich=115 | - | 1 prepared meat gluten dairy egg soy
Steak sandwich | Sándwich de carne; lomito; pepito | Sanduíche de carne; prego | fndds 27514010 | 249 17.91 25.45 8.07 | sandwich=115 | - | 1 prepared meat gluten dairy egg soy
Cheesesteak; philly cheesesteak | Sándwich de carne y queso | Sanduíche de carne com queijo | fndds 27514030 | 270 18.39 21.48 12.03 | sandwich=145 | - | 0 prepared meat gluten dairy egg soy
Pork sandwich | Bocadillo de lomo; sándwich de cerdo | Sanduíche de pernil; bifana | fndds 27520520 | 226 17.73 25.45 5.47 | sandwich=115 | - | 1 prepared meat gluten dairy egg soy
Pulled pork sandwich | Sándwich de cerdo a la barbacoa | Sanduíche de porco desfiado | fndds 27520510 | 243 14.97 24.86 8.83 | sandwich=180 slice=270 | - | 0 prepared meat gluten dairy egg soy
Sausage sandwich | Choripán | Pão com linguiça | fndds 27560710 | 300 14.45 23.47 16.29 | sandwich=135 | - | 1 prepared meat gluten dairy soy
Salami sandwich | Bocadillo de salchichón; sándwich de salame | Sanduíche de salame | fndds 27560520 | 321 15.05 25.8 17.14 | sandwich=115 | - | 1 prepared meat gluten dairy egg soy
Bologna sandwich | Sándwich de mortadela | Sanduíche de mortadela | fndds 27560130 | 274 9.87 28.49 13.33 | sandwich=115 | - | 0 prepared meat gluten dairy egg soy
Cuban sandwich | Sándwich cubano | Sanduíche cubano | fndds 27520410 | 228 15.86 16.3 10.69 | sandwich=190 | - | 0 prepared meat gluten dairy
Meatball sub | Bocadillo de albóndigas | Sanduíche de almôndegas | fndds 27510700 | 207 11.3 21.31 8.23 | sandwich=180 | - | 0 prepared meat gluten dairy egg soy
Italian sub | Bocadillo italiano | Sanduíche italiano | fndds 27560630 | 313 16.23 16.42 20.05 | sandwich=195 | - | 0 prepared meat gluten dairy egg soy
Reuben sandwich | Sándwich Reuben | Sanduíche Reuben | fndds 27510950 | 282 10.01 16.42 19.43 | sandwich=215 | - | 0 prepared meat gluten dairy egg soy
Vegetable sandwich; veggie sandwich | Sándwich vegetal | Sanduíche vegetariano | fndds 58200210 | 120 3.94 21.53 2.11 | sandwich=165 | - | 1 prepared vegetarian gluten dairy egg soy
Fish sandwich; filet o fish | Sándwich de pescado | Sanduíche de peixe | fndds 27550000 | 235 14.46 25.7 8.15 | sandwich=130 slice=260 | - | 0 prepared pescatarian gluten dairy egg soy fish
Gyro; doner kebab; kebab; shawarma | Kebab; döner; shawarma; gyro | Kebab; churrasco grego; shawarma | fndds 27516010 | 184 11.24 18.78 6.76 | sandwich=200 | - | 1 prepared meat gluten dairy sesame
Falafel wrap | Pita de falafel | Sanduíche de falafel | fndds 41901030 | 265 6.22 27.04 14.76 | sandwich=215 | - | 0 prepared vegetarian gluten dairy sesame
Chicken wrap | Wrap de pollo | Wrap de frango | fndds 27540300 | 252 20.83 17.3 10.42 | piece=161 sandwich=161 | - | 2 prepared meat gluten dairy egg soy
Turkey wrap | Wrap de pavo | Wrap de peru | fndds 27540070 | 232 12.77 23.3 9.4 | piece=135 sandwich=135 | - | 1 prepared meat gluten dairy egg soy
Tuna wrap | Wrap de atún | Wrap de atum | fndds 27550755 | 244 10.59 16.99 14.82 | piece=200 sandwich=200 | - | 1 prepared pescatarian gluten dairy egg soy fish
Veggie wrap | Wrap vegetal | Wrap vegetariano | fndds 58200250 | 160 5.42 19.71 6.55 | piece=165 sandwich=165 | - | 0 prepared vegetarian gluten dairy egg soy
`;

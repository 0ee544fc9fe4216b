export const salads = `
Caesar salad without dressing | Ensalada César sin aderezo | Salada Caesar sem molho | fndds 72116150 | 77 4 7.49 3.41 | serving~150 cup=79 | 0.33 | 1 prepared meat gluten dairy
Chicken Caesar salad without dressing | Ensalada César con pollo sin aderezo | Salada Caesar com frango sem molho | fndds 27446360 | 63 8.52 2.99 1.94 | serving~250 cup=90 | 0.38 | 1 prepared meat gluten dairy
Greek salad without dressing | Ensalada griega sin aderezo | Salada grega sem molho | fndds 75146000 | 48 2.75 4.35 2.26 | serving~200 cup=105 | 0.44 | 1 prepared pescatarian dairy egg fish
Cobb salad without dressing | Ensalada Cobb sin aderezo | Salada Cobb sem molho | fndds 75148010 | 93 11.32 2.65 4.33 | serving~250 cup=105 | 0.44 | 0 prepared meat dairy egg
Grilled chicken garden salad; grilled chicken salad | Ensalada de pollo | Salada de frango | fndds 27446300 | 64 10.1 3.04 1.33 | serving~250 cup=90 | 0.38 | 1 prepared meat egg
Chicken salad with mayonnaise; chicken salad | Ensalada de pollo con mayonesa | Patê de frango | fndds 27446200 | 235 13.92 2.88 18.76 | serving=113 cup=226 | 0.96 | 2 prepared meat egg soy
Tuna salad; tuna mayo | Ensalada de atún | Patê de atum; ~salada de atum | fndds 27450060 | 194 10.07 2.89 15.84 | serving=119 cup=238 | 1.01 | 1 prepared pescatarian egg soy fish
Seafood salad | Ensalada de mariscos | Salada de frutos do mar | fndds 27450080 | 190 10.12 1.25 15.82 | serving=104 cup=208 | 0.88 | 0 prepared pescatarian egg soy fish shellfish
Caprese salad; caprese | Ensalada caprese; caprese | Salada caprese | fndds 14670000 | 139 7.17 3.86 10.87 | serving~150 cup=160 | 0.68 | 1 prepared vegetarian dairy
Tomato and cucumber salad; tomato salad | Ensalada de tomate y pepino; ensalada de tomate | Salada de tomate e pepino; salada de tomate | fndds 74506000 | 122 0.52 6.35 10.18 | serving=80 cup=159 | 0.67 | 1 prepared vegan
Cucumber salad | Ensalada de pepino | Salada de pepino; ~sunomono | fndds 75142600 | 34 0.5 6.79 0.13 | serving=80 cup=159 | 0.67 | 0 prepared vegan
Avocado salad | Ensalada de aguacate | Salada com abacate | fndds 75143100 | 54 1.29 5.5 3.39 | serving=87 cup=87 | 0.37 | 0 prepared vegan
Coleslaw | Ensalada de col | Salada de repolho | fndds 75141000 | 117 0.94 10.45 7.98 | serving=110 cup=220 | 0.93 | 1 prepared vegetarian dairy egg soy
Potato salad | Ensalada de papa; ensalada de patata | Salada de batata; maionese de batata | fndds 71603010 | 168 1.51 15.81 11.14 | serving=138 cup=275 | 1.16 | 1 prepared vegetarian egg soy
Black bean salad; bean salad | Ensalada de frijoles | Salada de feijão | fndds 41203030 | 94 3.08 12.61 3.85 | serving=116 cup=231 | 0.98 | 0 prepared vegan
Tabbouleh | Tabulé | Tabule | fndds 58175110 | 127 1.64 9.65 9.66 | serving=80 cup=160 | 0.68 | 1 prepared vegan gluten
Waldorf salad | Ensalada Waldorf | Salada Waldorf | fndds 63401010 | 180 1.45 12.2 14.24 | serving=69 cup=137 | 0.58 | 0 prepared vegetarian dairy egg nuts soy
`;

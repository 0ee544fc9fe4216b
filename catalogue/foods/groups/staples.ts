export const staples = `
Banana | Plátano; banana | Banana | sr28 09040 | 89 1.09 22.84 0.33 | medium=118 cup=150 small=101 large=136 | 0.63 | 3 produce vegan
Apple | Manzana | Maçã | sr28 09003 | 52 0.26 13.81 0.17 | medium=182 cup=125 small=149 large=223 | 0.53 | 3 produce vegan
Orange | Naranja | Laranja | sr28 09200 | 47 0.94 11.75 0.12 | medium=131 cup=180 small=96 large=184 | 0.76 | 3 produce vegan
Tomato | Tomate | Tomate | sr28 11529 | 18 0.88 3.89 0.2 | medium=123 cup=180 small=91 large=182 slice=20 | 0.76 | 3 produce vegan
Cooked broccoli | Brócoli cocido | Brócolis cozido | sr28 11091 | 35 2.38 7.18 0.41 | cup=156 | 0.66 | 3 produce vegan
Boiled potato | Papa cocida | Batata cozida | sr28 11367 | 86 1.71 20.01 0.1 | medium=167 cup=156 small=125 large=300 | 0.66 | 3 produce vegan
Egg | Huevo | Ovo | sr28 01123 | 143 12.56 0.72 9.51 | egg=50 cup=243 small=38 large=50 | 1.03 | 3 dairy vegetarian egg
Whole milk; milk | Leche entera; leche | Leite integral; leite | fndds 11111000 | 61 3.27 4.63 3.2 | glass~258 cup=244 | 1.03 | 3 dairy vegetarian dairy
Greek yogurt | Yogur griego | Iogurte grego | sr28 01256 | 59 10.19 3.6 0.39 | pot=170 | - | 2 dairy vegetarian dairy
Butter | Mantequilla | Manteiga | sr28 01001 | 717 0.85 0.06 81.11 | pat=5 cup=227 tbsp=14.2 | 0.96 | 2 dairy vegetarian dairy
Cheddar; cheese | Queso cheddar; queso | Queijo cheddar; queijo | sr28 01009 | 404 22.87 3.09 33.31 | slice=28 cup=132 | 0.56 | 2 dairy vegetarian dairy
Cooked white rice; rice | Arroz blanco cocido; arroz | Arroz branco cozido; arroz | sr28 20045 | 130 2.69 28.17 0.28 | cup=158 | 0.67 | 3 grains vegan
Cooked brown rice | Arroz integral cocido | Arroz integral cozido | sr28 20037 | 123 2.74 25.58 0.97 | cup=202 | 0.85 | 2 grains vegan
Oats | Avena | Aveia | sr28 08120 | 379 13.15 67.7 6.52 | serving~40 cup=81 | 0.34 | 3 grains vegan gluten
Cooked pasta | Pasta cocida | Macarrão cozido | sr28 20121 | 158 5.8 30.86 0.93 | cup=124 | 0.52 | 3 grains vegan gluten
Cooked black beans | Frijoles negros cocidos | Feijão preto cozido; feijão | sr28 16015 | 132 8.86 23.71 0.54 | cup=172 | 0.73 | 2 grains vegan
White bread; bread | Pan blanco; pan | Pão de forma; pão | fndds 51101000 | 267 9.43 49.2 3.59 | slice=28 cup=40 | 0.17 | 3 bakery vegetarian gluten dairy soy
Cooked chicken breast; chicken | Pechuga de pollo cocida; pollo | Peito de frango cozido; frango | sr28 05064 | 165 31.02 0 3.57 | serving~120 cup=140 | 0.59 | 3 meat meat
Cooked salmon | Salmón cocido | Salmão cozido | sr28 15237 | 206 22.1 0 12.35 | fillet~150 | - | 2 fish pescatarian fish
Olive oil | Aceite de oliva | Azeite | sr28 04053 | 884 0 0 100 | tbsp=13.5 cup=216 | 0.91 | 3 pantry vegan
Almonds | Almendras | Amêndoas | sr28 12061 | 579 21.15 21.55 49.93 | handful~28 piece=1.2 cup=143 | 0.6 | 2 pantry vegan nuts
Coffee | Café | Café | fndds 92101000 | 1 0.12 0 0.02 | cup=240 | 1.01 | 3 drinks vegan
`;

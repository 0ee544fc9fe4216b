export const dairy = `
Whole milk; milk; full fat milk | Leche entera; leche; leche de vaca | Leite integral; leite; leite gordo | fndds 11111000 | 61 3.27 4.63 3.2 | glass~258 cup=244 splash~41 | 1.03 | 3 dairy vegetarian dairy
Reduced-fat milk; 2% milk; semi skimmed milk; milk; ~fairlife | Leche semidescremada; leche semidesnatada; leche semi; leche | Leite semidesnatado; leite meio-gordo; leite semi desnatado; leite | fndds 11112110 | 50 3.36 4.9 1.9 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegetarian dairy
Skim milk; skimmed milk; nonfat milk; fat free milk; milk | Leche descremada; leche desnatada; leche | Leite desnatado; leite magro; leite | fndds 11113000 | 34 3.43 4.92 0.08 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegetarian dairy
Low-fat milk; 1% milk | Leche baja en grasa; leche light | Leite com 1% de gordura | fndds 11112210 | 43 3.38 5.18 0.95 | glass~258 cup=244 splash~41 | 1.03 | 1 dairy vegetarian dairy
Lactose-free milk | Leche sin lactosa; leche deslactosada | Leite sem lactose; leite zero lactose | fndds 11114330 | 50 3.36 4.9 1.9 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegetarian dairy
Lactose-free skim milk | Leche descremada sin lactosa; leche desnatada sin lactosa; leche deslactosada light | Leite desnatado sem lactose | fndds 11114320 | 34 3.43 4.92 0.08 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegetarian dairy
Goat milk | Leche de cabra | Leite de cabra | fndds 11116000 | 69 3.56 4.45 4.14 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegetarian dairy
Buttermilk | Suero de mantequilla | Leitelho | fndds 11115300 | 43 3.46 4.81 1.08 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegetarian dairy
Kefir | Kéfir | Kefir | fndds 11115400 | 52 3.59 7.48 0.96 | glass~258 cup=244 splash~41 | 1.03 | 1 dairy vegetarian dairy
Chocolate milk | Leche con chocolate; leche chocolatada; chocolatada; leche con cacao; colacao | Leite achocolatado; achocolatado; toddynho; leite com achocolatado; leite com nescau | fndds 11511000 | 65 3.44 10.98 0.83 | glass~262 cup=248 splash~42 | 1.05 | 2 dairy vegetarian dairy
Strawberry milk | Leche de fresa | Leite de morango | fndds 11519040 | 65 3.2 8.54 2.06 | glass~262 cup=248 splash~42 | 1.05 | 0 dairy vegetarian dairy
Unsweetened soy milk; soy milk; soya milk | Bebida de soja sin azúcar; leche de soja; leche de soya; bebida de soja | Leite de soja sem açúcar; leite de soja; bebida de soja | fndds 11320100 | 38 3.55 1.29 2.12 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegan soy
Sweetened soy milk | Bebida de soja azucarada | Leite de soja adoçado | fndds 11320000 | 53 3.41 5.22 2.05 | glass~258 cup=244 splash~41 | 1.03 | 1 dairy vegan soy
Unsweetened almond milk; almond milk | Bebida de almendras sin azúcar; leche de almendras; bebida de almendras | Leite de amêndoas sem açúcar; leite de amêndoas | fndds 11350020 | 15 0.55 0.34 1.22 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegan nuts
Sweetened almond milk | Bebida de almendras azucarada | Leite de amêndoas adoçado | fndds 11350000 | 30 0.53 4.31 1.18 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegan nuts
Oat milk | Bebida de avena; leche de avena | Leite de aveia; bebida de aveia | fndds 11360200 | 45 0.66 5.37 2.33 | glass~258 cup=244 splash~41 | 1.03 | 2 dairy vegan gluten
Rice milk | Bebida de arroz; leche de arroz | Leite de arroz | fndds 11360000 | 47 0.28 9.17 0.97 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegan
Coconut milk drink | Bebida de coco | Bebida de coco | fndds 11370000 | 31 0.21 2.92 2.08 | glass~258 cup=244 splash~41 | 1.03 | 0 dairy vegan nuts
Drinking yogurt; yogurt drink | Yogur bebible; yogur líquido | Iogurte líquido; iogurte de beber | fndds 11436000 | 74 3.65 12.55 1.07 | bottle~200 glass~259 cup=245 splash~41 | 1.04 | 1 dairy vegetarian dairy
Fermented milk drink; yakult | Leche fermentada; yakult; ~actimel | Leite fermentado; yakult | taco 460 | 70 1.9 15.7 0.1 | bottle~80 piece~80 cup~250 | 1.06 | 1 dairy vegetarian dairy
Whey and milk drink | Bebida láctea | Bebida láctea | taco 446 | 55 2.1 7.6 1.9 | glass~200 cup~250 | 1.06 | 0 dairy vegetarian dairy
Plain yogurt; yogurt; yoghurt; natural yogurt | Yogur natural; yogur; yogurt; yoghurt; yogurt natural; ~cuajada | Iogurte natural; iogurte; iogurte integral; iogurte natural integral; ~coalhada | fndds 11411100 | 78 3.82 5.57 4.48 | pot~150 bowl~200 cup=245 | 1.04 | 3 dairy vegetarian dairy
Low-fat yogurt | Yogur bajo en grasa | Iogurte semidesnatado | fndds 11411200 | 63 5.25 7.04 1.55 | pot~150 cup=245 | 1.04 | 1 dairy vegetarian dairy
Nonfat yogurt; fat free yogurt | Yogur descremado; yogur desnatado; yogur 0%; yogur natural desnatado; yogur light | Iogurte desnatado; iogurte natural desnatado; iogurte magro; iogurte zero | fndds 11411300 | 50 4.23 8.08 0.09 | pot~150 cup=245 | 1.04 | 2 dairy vegetarian dairy
Greek yogurt; plain Greek yogurt; Greek yoghurt; full fat Greek yogurt; ~chobani | Yogur griego; yogurt griego; yogur griego natural | Iogurte grego natural; iogurte grego | sr28 01293 | 97 9 3.98 5 | pot~150 cup~245 bowl~200 | 1.04 | 3 dairy vegetarian dairy
Nonfat Greek yogurt; 0% Greek yogurt; fat free Greek yogurt; Greek yogurt; ~skyr; ~protein yogurt | Yogur griego descremado; yogur griego desnatado; yogur griego 0%; yogur griego; ~skyr; ~yogur proteico | Iogurte grego desnatado; iogurte grego zero; iogurte grego; ~skyr; ~iogurte proteico | sr28 01256 | 59 10.19 3.6 0.39 | pot=170 cup~245 | 1.04 | 2 dairy vegetarian dairy
Low-fat Greek yogurt; 2% Greek yogurt | Yogur griego ligero; yogur griego light | Iogurte grego light | sr28 01287 | 73 9.95 3.94 1.92 | pot~170 cup~245 | 1.04 | 1 dairy vegetarian dairy
Fruit Greek yogurt; strawberry Greek yogurt | Yogur griego de frutas | Iogurte grego de frutas | fndds 11434010 | 91 9.11 10.78 1.33 | pot=150 cup=245 | 1.04 | 1 dairy vegetarian dairy
Vanilla Greek yogurt | Yogur griego de vainilla | Iogurte grego de baunilha | sr28 01297 | 95 8.64 9.54 2.5 | pot~150 cup~245 | 1.04 | 0 dairy vegetarian dairy
Fruit yogurt; strawberry yogurt; flavored yogurt | Yogur de frutas; yogur de fresa; yogur de sabores; yogur de frutilla; ~danone | Iogurte de frutas; iogurte de morango; ~danone | fndds 11432000 | 93 4.57 15.69 1.34 | pot~150 cup=245 | 1.04 | 2 dairy vegetarian dairy
Vanilla yogurt | Yogur de vainilla | Iogurte de baunilha | fndds 11434200 | 82 4.51 13.02 1.36 | pot~150 cup=245 | 1.04 | 1 dairy vegetarian dairy
Yogurt parfait | Parfait de yogur | Parfait de iogurte | fndds 11446000 | 104 5.25 16.08 2.18 | serving=150 | - | 0 dairy vegetarian gluten dairy nuts
Soy yogurt | Yogur de soja; yogur de soya | Iogurte de soja | fndds 41420380 | 90 4.83 12.27 2.63 | pot=150 cup=245 | 1.04 | 2 dairy vegan soy
Coconut yogurt | Yogur vegetal de coco | Iogurte vegetal de coco | fndds 42401100 | 108 2.37 12.91 5.61 | pot=150 cup=226 | 0.96 | 0 dairy vegan nuts
Almond yogurt | Yogur de almendras | Iogurte de amêndoas | fndds 42401200 | 128 3.03 12.98 7.03 | pot=150 cup=226 | 0.96 | 0 dairy vegan nuts
Petit suisse | Petit suisse; danonino | Petit suisse; danoninho | taco 466 | 121 5.8 18.5 2.8 | pot~45 | - | 1 dairy meat dairy
Whole milk powder; powdered milk; milk powder | Leche en polvo | Leite em pó; leite ninho | taco 459 | 497 25.4 39.2 26.9 | serving~26 tbsp~8 heaped~13 | 0.54 | 1 dairy vegetarian dairy
Skim milk powder | Leche descremada en polvo; leche desnatada en polvo | Leite em pó desnatado | taco 456 | 362 34.7 53 0.9 | serving~20 tbsp~8 heaped~10 | 0.54 | 1 dairy vegetarian dairy
Condensed milk | Leche condensada; lechera | Leite condensado | fndds 11220000 | 321 7.91 54.4 8.7 | tbsp~19 cup=304 | 1.28 | 1 dairy vegetarian dairy
Evaporated milk | Leche evaporada | Leite evaporado | fndds 11211050 | 134 6.81 10.04 7.56 | tbsp~15.8 cup=252 | 1.07 | 1 dairy vegetarian dairy
Heavy cream; cream; double cream; whipping cream | Crema para batir; nata para montar; nata | Creme de leite fresco; natas | fndds 12130100 | 343 2.02 3.8 35.56 | tbsp~14.8 cup=240 | 1 | 1 dairy vegetarian dairy
Table cream; single cream; cooking cream | Crema de leche; nata para cocinar; media crema; crema | Creme de leite | taco 447 | 221 1.5 4.5 22.5 | tbsp~15 can~300 | 1.01 | 1 dairy vegetarian dairy
Half and half | Mezcla de leche y crema | Mistura de leite e creme | fndds 12120100 | 131 3.13 4.3 11.5 | tbsp~14.8 splash=30 cup=240 | 1 | 1 dairy vegetarian dairy
Sour cream | Crema agria; crema ácida | Creme azedo | fndds 12310100 | 196 3.07 5.56 17.99 | tbsp=15 cup=240 | 1.01 | 1 dairy vegetarian dairy
Light sour cream | Crema agria ligera | Creme azedo light | fndds 12310350 | 136 3.5 7.1 10.6 | tbsp=15 cup=240 | 1.01 | 0 dairy vegetarian dairy
Whipped cream | Crema batida; nata montada; chantilly | Chantili; chantilly | sr28 01054 | 257 3.2 12.49 22.22 | serving~15 cup=60 tbsp=3 | 0.25 | 1 dairy vegetarian dairy
Coffee creamer; creamer | Crema para café | Creme para café | fndds 12210200 | 136 1 11.38 9.97 | tbsp~14.8 cup=240 | 1 | 1 dairy vegetarian dairy soy
Lactose-free whole milk | Leche entera sin lactosa | Leite integral sem lactose | fndds 11114350 | 61 3.27 4.63 3.2 | glass~258 splash~41 cup=244 | 1.03 | 0 dairy vegetarian dairy
Chocolate soy milk | Bebida de soja con chocolate | Leite de soja com chocolate | fndds 11321000 | 64 3.35 8.32 2.03 | glass~258 cup=244 | 1.03 | 0 dairy vegan soy
Nonfat fruit yogurt | Yogur descremado de frutas; yogur desnatado de frutas | Iogurte desnatado de frutas | fndds 11433000 | 46 3.64 7.64 0.08 | pot~150 cup=245 | 1.04 | 1 dairy vegetarian dairy
Eggnog | Ponche de huevo | Gemada | fndds 11531000 | 88 4.55 8.05 4.19 | cup=256 | 1.08 | 0 dairy vegetarian dairy egg
`;

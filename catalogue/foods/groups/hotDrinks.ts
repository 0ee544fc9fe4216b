export const hotDrinks = `
Black coffee; coffee; americano; filter coffee; coffee without sugar; coffee no sugar | Café negro; café; café americano; americano; café sin azúcar | Café preto; café; café sem açúcar; café coado; café puro; café preto sem açúcar | fndds 92101000 | 1 0.12 0 0.02 | cup=240 mug~300 | 1 | 3 drinks vegan
Espresso; ~double espresso | Espresso; café solo; café expreso | Café expresso; expresso; cafezinho; bica; espresso | fndds 92101610 | 9 0.12 1.67 0.18 | cup~50 shot=30 | 1 | 2 drinks vegan
Latte; caffè latte; flat white | Café con leche; latte; café latte; café con leche sin azúcar | Café com leite; latte; pingado; galão; leite com café | fndds 92101900 | 43 2.81 4.35 1.61 | cup=240 small~240 medium~355 large~473 mug~300 | 1 | 3 drinks vegetarian dairy
Sweetened café con leche; café con leche | Café con leche y azúcar | Café com leite e açúcar | fndds 92101850 | 40 1.67 5.63 1.13 | cup=248 mug~314 | 1.05 | 1 drinks vegetarian dairy
Coffee with milk; white coffee; coffee with cream | Café con un poco de leche | Café com um pouco de leite | fndds 92130010 | 14 0.15 1.88 0.71 | cup=240 mug~300 | 1 | 2 drinks vegetarian dairy
Skinny latte | Café con leche descremada; café con leche desnatada | Café com leite desnatado | fndds 92101901 | 30 2.87 4.37 0.1 | cup=240 small~240 medium~355 large~473 mug~300 | 1 | 1 drinks vegetarian dairy
Plant milk latte; oat latte; oat milk latte; soy latte; almond milk latte | Café con bebida vegetal; café con leche de avena; café con leche de soja; café con leche de almendras | Café com leite vegetal | fndds 92101903 | 28 0.97 2.81 1.36 | cup=240 small~240 medium~355 large~473 mug~300 | 1 | 1 drinks vegan gluten nuts soy
Flavoured latte; flavored latte; vanilla latte; caramel latte | Latte de sabores | Latte aromatizado | fndds 92101904 | 55 2.72 7.49 1.57 | cup=248 small~252 medium~372 large~496 mug~314 | 1.05 | 1 drinks vegetarian dairy
Cappuccino | Capuchino; cappuccino | Cappuccino; capuchino | fndds 92161000 | 27 1.71 2.75 0.99 | cup=240 small~240 medium~355 large~473 mug~300 | 1 | 2 drinks vegetarian dairy
Macchiato; cortado | Café cortado; cortado | Macchiato | fndds 92101810 | 23 1.18 2.71 0.83 | cup=60 | 1 | 1 drinks vegetarian dairy
Mocha | Café moca | Mocha | fndds 92101950 | 64 2.56 10.22 1.47 | cup=248 mug~314 | 1.05 | 1 drinks vegetarian dairy soy
Coffee with sugar | Café con azúcar | Café com açúcar; café adoçado | fndds 92130020 | 16 0.1 3.96 0.02 | cup=248 mug~314 | 1.05 | 1 drinks vegan
Decaf coffee; decaf | Café descafeinado; descafeinado | Café descafeinado | fndds 92111010 | 0 0.1 0 0 | cup=240 mug~300 | 1 | 1 drinks vegan
Instant coffee | Café soluble; café instantáneo; nescafé | Café solúvel | fndds 92103000 | 3 0.1 0.63 0 | cup=240 mug~300 | 1 | 1 drinks vegan
Iced coffee; cold brew | Café con hielo; café frío | Café gelado | fndds 92102400 | 1 0.09 0 0.02 | glass~350 cup=240 mug~300 | 1 | 1 drinks vegan
Iced latte | Latte helado | Latte gelado | fndds 92102500 | 27 1.75 2.81 1.01 | glass~350 cup=240 mug~300 | 1 | 1 drinks vegetarian dairy
Frappé; frappuccino | Frappé; frappuccino | Frapê de café; frappuccino | fndds 92101920 | 68 1.56 13.4 0.93 | glass~367 cup=248 mug~314 | 1.05 | 1 drinks vegetarian dairy
Cuban coffee | Café cubano | Café cubano | fndds 92101800 | 34 0.11 7.84 0.19 | cup~60 | 1.05 | 0 drinks vegan
Black tea; tea; earl grey | Té negro; té; té sin azúcar | Chá preto; chá; chá sem açúcar | fndds 92302000 | 1 0 0.3 0 | cup=240 mug~300 | 1 | 2 drinks vegan
Green tea | Té verde | Chá verde | fndds 92303010 | 1 0.22 0 0 | cup=240 mug~300 | 1 | 2 drinks vegan
Herbal tea; peppermint tea; mint tea; rooibos | Infusión; té de hierbas; poleo; tila | Chá de ervas; chá de hortelã; chá de erva-doce | fndds 92306000 | 1 0 0.2 0 | cup=240 mug~300 | 1 | 1 drinks vegan
Chamomile tea | Manzanilla; té de manzanilla | Chá de camomila | fndds 92306700 | 1 0 0.2 0 | cup=240 mug~300 | 1 | 1 drinks vegan
Hibiscus tea | Infusión de hibisco; agua de jamaica sin azúcar | Chá de hibisco | fndds 92306090 | 0 0 0 0 | cup=240 mug~300 | 1 | 0 drinks vegan
Chai latte; chai; milk tea | Té chai con leche; chai | Chai com leite; chai | fndds 92306800 | 51 1.58 8.95 1.05 | cup=240 mug~300 | 1 | 1 drinks vegetarian dairy
Yerba mate; mate | Mate; mate cocido; tereré; mate amargo | Chá-mate; chimarrão; mate; tereré | taco 476 | 3 0 0.6 0.1 | cup~240 | 1.01 | 1 drinks vegan
Hot chocolate; hot cocoa | Chocolate caliente; chocolate a la taza | Chocolate quente | fndds 11512005 | 72 1.82 13.9 1.04 | cup=248 mug~314 | 1.05 | 1 drinks vegetarian dairy soy
Atole | Atole | Atole | fndds 92613010 | 86 1.69 16.28 1.54 | cup=248 mug~314 | 1.05 | 1 drinks vegetarian dairy
Champurrado | Champurrado | Champurrado | fndds 92613510 | 103 1.8 20.3 1.78 | cup=248 mug~314 | 1.05 | 0 drinks vegetarian dairy
`;

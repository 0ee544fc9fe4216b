export const alcohol = `
Beer; lager; ~guinness | Cerveza; chela; birra | Cerveja | fndds 93101000 | 43 0.46 3.55 0 | can~350 bottle~330 glass~250 pint~473 | 1 | 3 drinks vegan gluten
Light beer | Cerveza light; ~clara de limón | Cerveja light | fndds 93102000 | 29 0.24 1.64 0 | can~350 bottle~330 glass~250 pint~473 | 1 | 1 drinks vegan gluten
Strong beer; ipa; craft beer | Cerveza fuerte; ipa; cerveza artesanal | Cerveja forte; ipa; cerveja artesanal | fndds 93102300 | 58 0.9 0.27 0 | can~350 bottle~330 glass~250 pint~473 | 1 | 1 drinks vegan gluten
Hard cider; cider | Sidra | Sidra | fndds 93106500 | 56 0 5.92 0 | glass~250 pint~473 | 1 | 1 drinks vegetarian
Hard seltzer; white claw | Hard seltzer | Hard seltzer | fndds 93106600 | 24 0.07 0.55 0 | can~355 | 1 | 0 drinks vegan
Red wine; wine | Vino tinto; vino | Vinho tinto; vinho | fndds 93401010 | 85 0.07 2.61 0 | wineGlass~150 bottle~750 | 1 | 2 drinks vegetarian
White wine | Vino blanco | Vinho branco | fndds 93401020 | 82 0.07 2.6 0 | wineGlass~150 bottle~750 | 1 | 2 drinks vegetarian
Rosé wine; rosé | Vino rosado | Vinho rosé | fndds 93401030 | 83 0.36 3.8 0 | wineGlass~150 bottle~750 | 1 | 1 drinks vegetarian
Sparkling wine; champagne; prosecco | Vino espumoso; cava; champán | Espumante; champanhe | fndds 93401005 | 75 0.07 2.31 0 | wineGlass~125 bottle~750 | 1 | 1 drinks vegetarian
Dessert wine; port | Vino dulce; oporto | Vinho do Porto | fndds 93402000 | 160 0.2 13.69 0 | wineGlass~70 | 1 | 0 drinks vegetarian
Sake | Sake | Saquê | fndds 93401100 | 134 0.5 5 0 | shot~45 | 1 | 0 drinks vegan
Sangria | Sangría | Sangria | fndds 93404550 | 85 0.04 7.23 0.02 | glass~250 | 1 | 1 drinks vegetarian
Wine cooler | Vino con gaseosa; ~tinto de verano | Cooler de vinho | fndds 93404000 | 68 0 10.07 0 | glass~250 | 1 | 0 drinks vegetarian
Whiskey; whisky; bourbon; scotch | Whisky | Uísque; whisky | fndds 93502000 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 1 drinks vegan gluten
Vodka | Vodka | Vodca; vodka | fndds 93505000 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 1 drinks vegan
Rum; ~cachaça | Ron; ~aguardiente | Rum; ~cachaça; ~pinga | fndds 93504000 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 1 drinks vegan
Gin | Ginebra | Gim; gin | fndds 93503000 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 1 drinks vegan
Tequila; ~mezcal | Tequila; ~mezcal | Tequila | fndds 93505100 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 1 drinks vegan
Brandy; cognac | Brandy; coñac | Conhaque | fndds 93501000 | 231 0 0 0 | shot~43 glass~57 | 0.95 | 0 drinks vegan
Liqueur | Licor; ~fernet | Licor | fndds 93201000 | 279 0 33.2 0.11 | shot~45 | 1 | 0 drinks vegetarian nuts
Cream liqueur; baileys | Crema de licor; baileys | Licor cremoso | fndds 93201010 | 296 0.15 33.48 2.74 | shot~45 | 1 | 0 drinks vegetarian dairy
Cocktail | Cóctel | Coquetel; drinque | fndds 93301000 | 89 0 7.8 0.19 | glass~200 | 1 | 1 drinks vegetarian dairy egg
Gin and tonic; g&t | Gin-tonic | Gim-tônica; gin tônica | fndds 93301060 | 84 0 6.57 0 | glass~220 | 1 | 1 drinks vegan
Rum and cola; rum and coke | Cuba libre; ron con cola; cubata | Cuba-libre | fndds 93301190 | 89 0 7.8 0.19 | glass~220 | 1 | 1 drinks vegan
Whiskey and cola; whiskey and coke | Whisky con cola | Uísque com Coca-Cola | fndds 93301182 | 89 0 7.8 0.19 | glass~220 | 1 | 0 drinks vegan gluten
Vodka soda | Vodka con soda | Vodca com soda | fndds 93301211 | 59 0 0 0 | glass~220 | 1 | 0 drinks vegan
Margarita | Margarita | Margarita | fndds 93301100 | 122 0.08 16.06 0.08 | glass~150 | 1 | 1 drinks vegan
Mojito | Mojito | Mojito | fndds 93301125 | 61 0.09 2.45 0.03 | glass~220 | 1 | 1 drinks vegan
Piña colada | Piña colada | Piña colada | fndds 93301200 | 151 0.36 19.48 2.14 | glass~220 | 1 | 0 drinks vegetarian dairy nuts
Daiquiri | Daiquirí | Daiquiri | fndds 93301040 | 119 0.09 15.64 0.1 | glass~120 | 1 | 0 drinks vegan
Martini | Martini | Martini | fndds 93301110 | 201 0.07 0.15 0 | glass~90 | 1 | 0 drinks vegetarian
Michelada | Michelada | Michelada | fndds 93301113 | 33 0.66 4.05 0.15 | glass~350 | 1 | 0 drinks pescatarian gluten soy fish shellfish
Mimosa | Mimosa | Mimosa | fndds 93301115 | 64 0.43 6.49 0.18 | wineGlass~150 | 1 | 0 drinks vegetarian
Bloody Mary | Bloody Mary | Bloody Mary | fndds 93301030 | 73 0.67 3.8 0.23 | glass~220 | 1 | 0 drinks pescatarian gluten soy fish
Old fashioned | Old fashioned | Old fashioned | fndds 93301130 | 164 0.16 6.11 0.04 | glass~90 | 1 | 0 drinks vegan gluten
Draft beer; draught beer; pilsner | Cerveza de barril; caña | Chope; chopp; imperial | taco 474 | 41 0.6 3.3 0 | glass~250 pint~473 mug~500 | 1 | 1 drinks vegan gluten
`;

export const fats = `
Olive oil; extra virgin olive oil; evoo | Aceite de oliva; aceite; aove; aceite de oliva virgen extra | Azeite de oliva; azeite; azeite extra virgem | sr28 04053 | 884 0 0 100 | tbsp=13.5 tsp=4.5 splash~9 cup=216 | 0.91 | 3 pantry vegan
Vegetable oil; oil; cooking oil | Aceite vegetal | Óleo vegetal; óleo | fndds 82101000 | 900 0 0 100 | tbsp=14 tsp~4.7 splash~9 cup=224 | 0.95 | 2 pantry vegan soy
Sunflower oil | Aceite de girasol | Óleo de girassol | fndds 82108500 | 900 0 0 100 | tbsp=14 tsp~4.7 splash~9 cup=224 | 0.95 | 1 pantry vegan
Canola oil; rapeseed oil | Aceite de canola; aceite de colza | Óleo de canola | sr28 04582 | 884 0 0 100 | tbsp=14 tsp=4.5 splash~9 cup=218 | 0.92 | 1 pantry vegan
Soybean oil | Aceite de soja | Óleo de soja | sr28 04044 | 884 0 0 100 | tbsp=13.6 tsp=4.5 splash~9 cup=218 | 0.92 | 1 pantry vegan soy
Corn oil | Aceite de maíz | Óleo de milho | fndds 82102000 | 900 0 0 100 | tbsp=14 tsp~4.7 splash~9 cup=224 | 0.95 | 0 pantry vegan
Coconut oil | Aceite de coco | Óleo de coco | sr28 04047 | 892 0 0 99.06 | tbsp=13.6 tsp=4.5 splash~9 cup=218 | 0.92 | 1 pantry vegan nuts
Avocado oil | Aceite de aguacate | Óleo de abacate | sr28 04581 | 884 0 0 100 | tbsp=14 tsp=4.5 splash~9 cup=218 | 0.92 | 1 pantry vegan
Sesame oil | Aceite de sésamo | Óleo de gergelim | sr28 04058 | 884 0 0 100 | tbsp=13.6 tsp=4.5 splash~9 cup=218 | 0.92 | 1 pantry vegan sesame
Peanut oil | Aceite de maní; aceite de cacahuete | Óleo de amendoim | sr28 04042 | 884 0 0 100 | tbsp=13.5 tsp=4.5 splash~9 cup=216 | 0.91 | 0 pantry vegan peanut
Palm oil | Aceite de palma | Azeite de dendê | sr28 04055 | 884 0 0 100 | tbsp=13.6 tsp=4.5 splash~9 cup=216 | 0.91 | 0 pantry vegan
Flaxseed oil | Aceite de linaza | Óleo de linhaça | sr28 42231 | 884 0.11 0 99.98 | tbsp=13.6 tsp~4.5 splash~9 cup=218 | 0.92 | 0 pantry vegan
Lard | Manteca de cerdo | Banha | sr28 04002 | 902 0 0 100 | tbsp=12.8 tsp~4.3 splash~9 cup=205 | 0.87 | 0 pantry meat
Ghee | Ghee | Manteiga ghee; ghee | sr28 01003 | 876 0.28 0 99.48 | tbsp=12.8 tsp~4.3 splash~9 cup=205 | 0.87 | 1 pantry vegetarian dairy
Butter; salted butter | Mantequilla; manteca | Manteiga | sr28 01001 | 717 0.85 0.06 81.11 | pat~7 stick=113 tbsp=14.2 tsp~4.7 cup=227 | 0.96 | 3 dairy vegetarian dairy
Unsalted butter | Mantequilla sin sal | Manteiga sem sal | sr28 01145 | 717 0.85 0.06 81.11 | pat~7 stick=113 tbsp=14.2 tsp~4.7 cup=227 | 0.96 | 1 dairy vegetarian dairy
Light butter | Mantequilla light | Manteiga light | fndds 81101520 | 499 3.3 0 55.1 | pat=7 tbsp=14 tsp~4.7 cup=224 | 0.95 | 0 dairy vegetarian dairy
Margarine | Margarina | Margarina | fndds 81102000 | 579 0.17 0.82 65.04 | pat=7 tbsp=14 tsp~4.7 cup=224 | 0.95 | 2 dairy vegetarian dairy soy
Light margarine | Margarina light | Margarina light | fndds 81104010 | 346 0.33 1.22 37.91 | pat=7 tbsp=14 tsp~4.7 cup=224 | 0.95 | 0 dairy vegetarian dairy soy
`;

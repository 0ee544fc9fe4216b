export const poultry = `
Cooked chicken breast; cooked chicken; shredded chicken; skinless chicken breast | Pechuga de pollo cocida; pollo; pechuga; pollo cocido; pollo desmenuzado; pollo deshebrado | Peito de frango cozido; frango; frango cozido; frango desfiado; peito de frango desfiado | sr28 05064 | 165 31.02 0 3.57 | serving~120 breast=172 fillet~120 cup=140 heaped~20 chunk~60 | 0.59 | 3 meat meat
Grilled chicken breast; grilled chicken; chicken fillet | Pechuga de pollo a la plancha; pollo a la plancha; filete de pollo; pechuga a la plancha; pollo a la parrilla | Filé de frango grelhado; frango grelhado; peito de frango grelhado; bife de frango | sr28 05747 | 151 30.54 0 3.17 | fillet~120 breast~172 cup~140 chunk~60 | 0.59 | 3 meat meat
Raw chicken breast; raw chicken | Pechuga de pollo cruda; pollo crudo | Peito de frango cru; frango cru; filé de frango cru | sr28 05062 | 120 22.5 0 2.62 | serving~150 breast~230 fillet~150 | - | 2 meat meat
Roast chicken; rotisserie chicken; roasted chicken | Pollo asado; pollo; pollo al horno; pollo rostizado; pollo a la brasa | Frango assado; frango; galeto | fndds 24102010 | 203 24.7 0 10.8 | serving~150 chunk~100 cup=135 medium~600 slice=60 | 0.57 | 2 meat meat
Chicken breast with skin | Pechuga de pollo con piel | Peito de frango com pele | fndds 24122130 | 192 26.25 0 8.8 | breast~190 cup=135 slice=60 | 0.57 | 1 meat meat
Cooked chicken thigh; skinless chicken thigh | Contramuslo de pollo cocido; contramuslo | Sobrecoxa de frango assada; sobrecoxa; sobrecoxa sem pele | fndds 24152231 | 178 24.61 0 8.1 | piece~75 cup=135 small=65 large=90 | 0.57 | 2 meat meat
Chicken thigh with skin | Contramuslo de pollo con piel | Sobrecoxa com pele | fndds 24152230 | 231 23.12 0 14.62 | piece~90 cup=135 small=75 large=105 | 0.57 | 1 meat meat
Raw chicken thigh | Contramuslo de pollo crudo | Sobrecoxa de frango crua | sr28 05096 | 121 19.66 0 4.12 | piece~110 | - | 1 meat meat
Cooked chicken drumstick; drumstick | Muslo de pollo cocido; pierna de pollo; pata de pollo; jamoncito de pollo | Coxa de frango assada; coxa | fndds 24142300 | 190 23.21 0 10.09 | piece~70 cup=135 small=45 large=80 | 0.57 | 2 meat meat
Raw chicken drumstick | Muslo de pollo crudo | Coxa de frango crua | sr28 05066 | 161 18.08 0.11 9.2 | piece~100 | - | 0 meat meat
Chicken leg; chicken leg quarter | Cuarto trasero de pollo; pata muslo; pierna y muslo; cuarto de pollo | Coxa e sobrecoxa; coxa com sobrecoxa | fndds 24132230 | 214 23.16 0 12.81 | piece~160 cup=135 small=120 large=185 | 0.57 | 1 meat meat
Chicken wings; wings; baked chicken wings | Alitas de pollo; alitas; alas de pollo; alitas al horno | Asa de frango; asinha de frango; asinha; asinha assada | fndds 24162130 | 252 23.6 0 16.74 | serving~105 piece=35 | - | 2 meat meat
Buffalo wings; hot wings | Alitas picantes; alitas búfalo | Asinha apimentada | fndds 24168000 | 272 16.78 6.18 20.2 | serving=140 piece=35 | - | 1 meat meat gluten dairy
Fried chicken | Pollo frito; pollo broaster | Frango frito empanado; frango frito | fndds 24137300 | 260 19.04 5.98 17.2 | serving~150 piece~110 cup=135 large=250 | 0.57 | 2 meat meat gluten dairy egg
Breaded chicken cutlet; chicken schnitzel; breaded chicken | Milanesa de pollo; pollo empanado; pollo empanizado; suprema; pechuga empanizada; pechuga empanada | Frango à milanesa; frango empanado | taco 401 | 221 28.5 7.5 7.8 | piece~130 | - | 2 meat meat gluten egg
Chicken nuggets; nuggets; mcnuggets | Nuggets de pollo; nuggets | Nuggets de frango; nuggets | fndds 24198729 | 307 15.92 14.93 20.36 | serving~96 piece=16 cup=140 | 0.59 | 2 meat meat gluten dairy egg soy
Chicken tenders; chicken strips; chicken fingers | Tiras de pollo empanizadas; tiras de pollo empanadas | Tiras de frango empanadas | fndds 24198739 | 271 19.22 17.25 13.95 | serving~120 piece~40 cup=140 | 0.59 | 1 meat meat gluten dairy egg soy
Stewed free-range chicken | Gallina cocida | Frango caipira cozido; galinha caipira; galinha | taco 393 | 196 29.6 0 7.7 | serving~120 chunk~70 | - | 1 meat meat
Cooked ground chicken; chicken mince | Pollo molido cocido | Frango moído cozido | sr28 05333 | 189 23.28 0 10.92 | serving~100 | - | 1 meat meat
Raw ground chicken | Pollo molido crudo | Frango moído cru | sr28 05332 | 143 17.44 0.04 8.1 | serving~125 | - | 0 meat meat
Canned chicken | Pollo en lata | Frango em lata | fndds 24198570 | 185 25.3 0.9 8.1 | serving=85 can=125 cup=205 | 0.87 | 0 meat meat
Chicken liver | Hígado de pollo | Fígado de frango | fndds 25110450 | 189 20.02 6.48 8.69 | serving=85 cup=140 | 0.59 | 1 meat meat
Chicken hearts | Corazones de pollo | Coração de frango; coraçãozinho; coração de galinha | taco 395 | 207 22.4 0.6 12.1 | serving~60 piece~6 | - | 1 meat meat
Gizzards | Mollejas de pollo | Moela | fndds 25170420 | 153 30.15 0 2.66 | serving=85 cup=145 | 0.61 | 0 meat meat
Chicken feet | Patitas de pollo | Pé de galinha | fndds 24198500 | 215 19.4 0.2 14.6 | piece=35 | - | 0 meat meat
Cooked turkey breast; cooked turkey | Pavo cocido; filete de pavo; pechuga de pavo a la plancha; pavo | Peru assado; filé de peru | sr28 05711 | 136 29.51 0 1.97 | serving~120 fillet~120 slice~30 cup~140 | 0.59 | 2 meat meat
Raw turkey breast | Pechuga de pavo cruda; pavo crudo | Peito de peru cru | sr28 05710 | 114 23.34 0 2.33 | serving~150 | - | 1 meat meat
Turkey thigh | Muslo de pavo | Sobrecoxa de peru | fndds 24202460 | 182 24.36 0.27 9.26 | serving~120 cup=135 | 0.57 | 0 meat meat
Cooked ground turkey; turkey mince; lean ground turkey | Pavo molido cocido; carne molida de pavo | Peru moído cozido | fndds 24207000 | 211 26.87 0 11.5 | serving~100 cup=130 | 0.55 | 2 meat meat
Raw ground turkey; raw turkey mince | Pavo molido crudo | Peru moído cru | sr28 05665 | 150 18.73 0 8.34 | serving~125 | - | 1 meat meat
Roast duck | Pato asado | Pato assado | fndds 24301010 | 336 18.91 0 28.23 | serving=120 cup=140 | 0.59 | 1 meat meat
Skinless duck; duck breast | Pato sin piel | Pato sem pele | fndds 24300120 | 200 23.38 0 11.15 | serving~120 cup=140 | 0.59 | 0 meat meat
Quail | Codorniz | Codorna | fndds 24403100 | 226 25 0 14.04 | piece=75 cup=135 | 0.57 | 0 meat meat
Pan-fried chicken breast; sautéed chicken | Pechuga de pollo salteada; pollo salteado | Frango refogado; frango acebolado | fndds 24124201 | 176 29.62 0 5.45 | fillet=120 cup~140 slice=60 | 0.57 | 1 meat meat
Fried chicken wings | Alitas de pollo fritas | Asa de frango frita | fndds 24167200 | 289 19.39 5.96 20.24 | serving~140 piece~45 | - | 1 meat meat gluten dairy egg
Raw chicken wings | Alitas de pollo crudas | Asa de frango crua | sr28 05100 | 191 17.52 0 12.85 | piece~60 | - | 0 meat meat
Skinless chicken drumstick | Muslo de pollo sin piel | Coxa de frango sem pele | taco 398 | 167 26.9 0 5.8 | piece~55 | - | 0 meat meat
Turkey drumstick | Pierna de pavo | Coxa de peru assada; coxa de peru com pele | fndds 24202070 | 203 26.86 0 10.07 | piece~200 cup=135 small=125 large=285 | 0.57 | 0 meat meat
`;

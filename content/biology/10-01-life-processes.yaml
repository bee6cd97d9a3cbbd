name: Life Processes
class: 10
examUnits: []
streams: [Foundation]
topics:
  - key: nutrition-respiration
    name: Nutrition and respiration
    remedy: |-
      Students call bile an enzyme and mix up the products of respiration without oxygen. Make a table of each digestive juice, where it acts and what it does. Then draw the three routes from pyruvate: in yeast, in oxygen-starved muscle and in mitochondria.
  - key: transport-excretion
    name: Transport and excretion
    remedy: |-
      Arteries are often defined as vessels with oxygen-rich blood, which fails for the pulmonary artery. Name vessels by direction: arteries leave the heart and veins return to it. In the kidney, keep filtration apart from reabsorption, which takes useful substances back into the blood.
note: |-
  ### Nutrition

  Green plants make food by **photosynthesis**. In humans, salivary amylase digests starch and pepsin digests protein in the acidic stomach. **Bile** emulsifies fats. Pancreatic and intestinal enzymes finish digestion, and **villi** absorb the products.

  ### Respiration

  Glucose splits into pyruvate in the cytoplasm. With oxygen, mitochondria break pyruvate into carbon dioxide and water, releasing much energy. Without enough oxygen, muscle makes lactic acid, while yeast makes ethanol and carbon dioxide.

  ### Transport

  The right side of the heart pumps blood to the lungs, and the left side to the body: this is **double circulation**. In plants, **xylem** carries water upwards, and **phloem** uses energy to carry food to where it is needed.

  ### Excretion

  Each **nephron** filters blood and then reabsorbs glucose, amino acids, salts and most of the water. What remains is urine.
formulas:
  - key: photosynthesis
    name: Photosynthesis
    expression: 'Plants use light energy to make carbohydrate from carbon dioxide and water.'
    note: 'The oxygen released comes from the splitting of water.'
  - key: bile
    name: Bile
    expression: 'Bile breaks fat into small droplets and makes food from the stomach alkaline.'
    note: 'It is made in the liver and contains no digestive enzyme.'
  - key: anaerobic-respiration
    name: Anaerobic respiration
    expression: 'Without oxygen, yeast forms ethanol and carbon dioxide, while muscle forms lactic acid.'
    note: 'Both release much less energy than aerobic respiration.'
  - key: double-circulation
    name: Double circulation
    expression: 'Blood passes through the heart twice in each full circuit of the body.'
    note: 'Four chambers keep oxygen-rich and oxygen-poor blood apart in birds and mammals.'
  - key: transport-in-plants
    name: Transport in plants
    expression: 'Xylem carries water and minerals, while phloem carries sugars.'
    note: 'Transpiration pulls water up; movement in phloem needs ATP.'
  - key: nephron
    name: Nephron
    expression: 'Blood is filtered in the glomerulus, and useful substances are reabsorbed along the tubule.'
    note: 'About 180 litres of filtrate a day become only 1 to 2 litres of urine.'
questions:
  - key: sugar-to-roots
    topic: transport-excretion
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      Which tissue carries sugar from a carrot plant's leaves to its root?
    options:
      - 'Phloem'
      - 'Sclerenchyma'
      - 'Epidermis'
      - 'Xylem'
    answer: 'A'
    solution: |-
      Phloem carries dissolved food from the leaves to storage organs. Xylem carries water and minerals upwards.
  - key: blocked-bile
    topic: nutrition-respiration
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      If bile cannot reach the small intestine, which process is affected most directly?
    options:
      - 'Breaking down protein with pepsin'
      - 'Breaking starch into sugar by saliva'
      - 'Absorbing water in the large intestine'
      - 'Breaking fat into small droplets'
    answer: 'D'
    solution: |-
      Bile salts emulsify fat, giving lipase more surface to act on. Saliva and pepsin act before the food meets bile.
  - key: yeast-without-air
    topic: nutrition-respiration
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Yeast is kept in sugar solution without oxygen. Which products collect?
    options:
      - 'Lactic acid and carbon dioxide'
      - 'Lactic acid and water'
      - 'Ethanol and carbon dioxide'
      - 'Ethanol and oxygen'
    answer: 'C'
    solution: |-
      Yeast ferments sugar to ethanol and carbon dioxide. Lactic acid is what human muscle forms when short of oxygen.
  - key: route-from-lungs
    topic: transport-excretion
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Which route does a red blood cell take from the lungs to the aorta?
    options:
      - 'Pulmonary artery, left atrium, left ventricle'
      - 'Pulmonary vein, left atrium, left ventricle'
      - 'Pulmonary vein, left ventricle, left atrium'
      - 'Pulmonary vein, right atrium, right ventricle'
    answer: 'B'
    solution: |-
      Veins return blood to the heart. Blood from the lungs enters the left atrium and then the left ventricle, which pumps it into the aorta.
  - key: filtrate-and-urine
    topic: transport-excretion
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      In a healthy person, substance P is present in blood and in the kidney's first filtrate, but not in urine. Substance Q is present in all three. P and Q could be, respectively,
    options:
      - 'glucose and large proteins'
      - 'glucose and urea'
      - 'large proteins and urea'
      - 'urea and glucose'
    answer: 'B'
    solution: |-
      Glucose is filtered and then fully reabsorbed. Urea is filtered and passes into the urine. Large proteins stay in the blood, as they do not pass through the filter.

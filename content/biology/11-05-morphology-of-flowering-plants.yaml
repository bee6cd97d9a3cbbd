name: Morphology of Flowering Plants
class: 11
examUnits: [Structural organisation in animals and plants]
streams: [NEET, MHTCET]
topics:
  - key: vegetative-organs
    name: Root, stem and leaf
    remedy: |-
      Students mistake leaflets for leaves and reverse the zones of the root tip. Look for the axillary bud, which occurs in the axil of a leaf but never of a leaflet. Read the root upwards from its cap: division, elongation, maturation.
  - key: flower-fruit-and-seed
    name: Flower, fruit and seed
    remedy: |-
      'Hypogynous' is often read as 'inferior ovary', although it means that the other whorls lie below a superior ovary. Draw each ovary position, aestivation and placentation once and write two examples beside each drawing.
  - key: plant-families
    name: Plant families
    remedy: |-
      Students try to recall a whole floral formula and mix up the families. Identify the family from its stamens first (diadelphous, monadelphous, tetradynamous, syngenesious or simply epipetalous), then confirm it from the ovary and placentation.
note: |-
  ### Vegetative parts

  Tap roots arise from the radicle; adventitious roots arise elsewhere. Stems bear nodes and buds. Phyllotaxy is alternate (mustard), opposite (guava) or whorled (*Alstonia*).

  ### The flower

  A **racemose** axis keeps growing and bears flowers acropetally; a **cymose** axis ends in a flower.

  - The ovary is superior in hypogynous flowers, half inferior in perigynous flowers and inferior in epigynous flowers.
  - Aestivation is valvate, twisted, imbricate or vexillary.
  - Placentation is marginal, axile, parietal, free central or basal.

  ### Fruit and seed

  Mango and coconut are drupes. A maize grain has one cotyledon, the scutellum, and a protein-rich aleurone layer.

  ### Families

  - **Fabaceae:** vexillary corolla, diadelphous stamens, one carpel.
  - **Solanaceae:** five epipetalous stamens, swollen axile placenta.
  - **Brassicaceae:** four long and two short stamens, parietal placentation.
  - **Malvaceae:** many monadelphous stamens, twisted petals.
  - **Asteraceae:** capitulum, fused anthers, inferior ovary.
  - **Poaceae:** spikelets, lodicules and a caryopsis.
formulas:
  - key: root-zones
    name: Root zones
    expression: 'Above the root cap lie the regions of meristematic activity, elongation and maturation.'
    note: 'Root hairs arise in the region of maturation.'
  - key: ovary-position
    name: Ovary position
    expression: 'The ovary is superior in mustard, half inferior in peach and inferior in guava.'
    note: 'These flowers are hypogynous, perigynous and epigynous, respectively.'
  - key: aestivation
    name: Aestivation
    expression: 'Petals are valvate in *Calotropis*, twisted in china rose, imbricate in *Cassia* and vexillary in pea.'
    note: 'Aestivation is the arrangement of sepals or petals in the bud.'
  - key: placentation
    name: Placentation
    expression: 'Placentation is marginal in pea, axile in tomato, parietal in mustard, free central in *Dianthus* and basal in sunflower.'
    note: 'A false septum makes the mustard ovary two-chambered.'
  - key: union-of-stamens
    name: Union of stamens
    expression: 'Stamens are monadelphous in china rose, diadelphous in pea and polyadelphous in citrus.'
    note: 'The terms mean one, two and more than two bundles.'
  - key: drupe
    name: Drupe
    expression: 'A drupe has a stony endocarp around its seed.'
    note: 'The mesocarp is fleshy in mango and fibrous in coconut.'
questions:
  - key: origin-of-root-hairs
    topic: vegetative-organs
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Root hairs develop from epidermal cells in which part of a root?
    options:
      - 'Region of elongation'
      - 'Region of cell division'
      - 'Surface of the root cap'
      - 'Region of maturation'
    answer: 'D'
    solution: |-
      Root hairs are outgrowths of differentiated epidermal cells in the region of maturation, just above the region of elongation.
  - key: leaf-or-branch
    topic: vegetative-organs
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A green axis bears several flat blades along its two sides. Which observation shows that it is one pinnately compound leaf rather than a branch with simple leaves?
    options:
      - 'The blades occur in opposite pairs'
      - 'Each blade has a bud in its own axil'
      - 'Each blade has reticulate venation'
      - 'No blade has a bud in its own axil'
    answer: 'D'
    solution: |-
      A bud occurs in the axil of a whole leaf, never in the axil of a leaflet. Reticulate venation and an opposite arrangement can occur in both leaves and leaflets.
  - key: thalamus-encloses-ovary
    topic: flower-fruit-and-seed
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a flower, the thalamus encloses the ovary and is fused with it, and the other whorls arise above the ovary. Which plant has such flowers?
    options:
      - 'Mustard'
      - 'Peach'
      - 'Guava'
      - 'Brinjal'
    answer: 'C'
    solution: |-
      The flower is epigynous with an inferior ovary, as in guava. Peach is perigynous, while brinjal and mustard are hypogynous.
  - key: six-stamen-flower
    topic: plant-families
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A flower has four free petals arranged in a cross, four long stamens and two short stamens. To which family does it belong?
    options:
      - 'Fabaceae (Leguminosae)'
      - 'Asteraceae (Compositae)'
      - 'Poaceae (Gramineae)'
      - 'Brassicaceae (Cruciferae)'
    answer: 'D'
    solution: |-
      A cruciform corolla and tetradynamous stamens identify the mustard family, Brassicaceae. The pea family has five unequal petals and usually ten stamens.
  - key: match-placentation
    topic: flower-fruit-and-seed
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each plant with its placentation.

      | Plant | Placentation |
      | --- | --- |
      | P. *Argemone* | 1. Parietal |
      | Q. Lemon | 2. Axile |
      | R. Primrose | 3. Basal |
      | S. Marigold | 4. Free central |
    options:
      - 'P-1, Q-2, R-4, S-3'
      - 'P-3, Q-2, R-4, S-1'
      - 'P-3, Q-4, R-2, S-1'
      - 'P-1, Q-4, R-2, S-3'
    answer: 'A'
    solution: |-
      *Argemone* bears ovules on the ovary wall (parietal). Lemon has a central axis with septa (axile), primrose has a central axis without septa (free central), and marigold has a single basal ovule.
  - key: maize-grain-parts
    topic: flower-fruit-and-seed
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** The aleurone layer of a maize grain is the outermost layer of its embryo.

      **Statement II:** The coleorhiza of a maize embryo encloses the plumule.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'B'
    solution: |-
      The aleurone layer is the protein-rich outer layer of the endosperm, not of the embryo. The coleorhiza encloses the radicle, and the coleoptile encloses the plumule. Both statements are incorrect.
  - key: predict-floral-characters
    topic: plant-families
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A plant has actinomorphic flowers with five united, persistent sepals and five epipetalous stamens. Its superior ovary is obliquely placed and ripens into a berry. Which other features are expected?
    options:
      - 'Two fused carpels, axile placentation and valvate petals'
      - 'One free carpel, marginal placentation and vexillary petals'
      - 'Five fused carpels, axile placentation and twisted petals'
      - 'Two fused carpels, basal placentation and valvate petals'
    answer: 'A'
    solution: |-
      The persistent calyx, epipetalous stamens, oblique superior ovary and berry identify Solanaceae. It is bicarpellary and syncarpous, with a swollen axile placenta and valvate petals. Asteraceae also has epipetalous stamens, but its ovary is inferior with a basal ovule.
  - key: count-parts-in-mixed-sample
    topic: plant-families
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A tray holds 12 typical flowers, a mixture of pea, mustard and *Petunia*. Together they have 56 petals (counting each lobe of a fused corolla as a petal) and 21 carpels. How many stamens do they have in all?
    options:
      - '64'
      - '71'
      - '79'
      - '89'
    answer: 'C'
    solution: |-
      Mustard has 4 petals and the other two have 5, so there are $60-56=4$ mustard flowers. Pea has 1 carpel and the other two have 2, so there are $24-21=3$ pea flowers. The remaining 5 are *Petunia*.

      Pea has 10 stamens, mustard 6 and *Petunia* 5, giving $30+24+25=79$. Giving mustard only four stamens leads to 71.

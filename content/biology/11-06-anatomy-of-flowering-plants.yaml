name: Anatomy of Flowering Plants
class: 11
examUnits: [Structural organisation in animals and plants]
streams: [NEET, MHTCET]
topics:
  - key: tissue-systems
    name: Tissue systems
    remedy: |-
      Students confuse 'open' with 'radial' and root hairs with trichomes. Ask two separate questions of a bundle: do xylem and phloem lie on the same radius, and is there cambium between them? Assign every other tissue to the epidermal or the ground system.
  - key: organ-anatomy
    name: Anatomy of root, stem and leaf
    remedy: |-
      The usual error is to decide between dicot and monocot before deciding between root and stem. Radial bundles with exarch xylem mean a root, and conjoint bundles with endarch xylem mean a stem. Only then count the xylem groups or look for a ring of open bundles.
note: |-
  ### Three tissue systems

  The **epidermal** system includes epidermis, stomata, root hairs and trichomes. The **vascular** system is xylem and phloem. Everything else, including cortex, pericycle, pith and mesophyll, is **ground** tissue.

  ### Identifying a section

  - **Dicot root:** radial bundles, usually two to four exarch xylem groups and little pith.
  - **Monocot root:** radial bundles, usually more than six xylem groups and a large pith.
  - **Dicot stem:** a ring of conjoint, open, endarch bundles, with a collenchymatous hypodermis and a starch sheath.
  - **Monocot stem:** scattered closed bundles with water cavities, a sclerenchymatous hypodermis and no phloem parenchyma.

  The root endodermis has suberised Casparian strips. Lateral roots begin in the pericycle, just inside it.

  ### Leaves

  A dorsiventral leaf has palisade tissue above spongy tissue and more stomata on its lower surface. An isobilateral leaf has uniform mesophyll and stomata on both surfaces. Bulliform cells curl grass leaves during water stress.
formulas:
  - key: open-and-closed-bundles
    name: Open and closed bundles
    expression: 'An open vascular bundle has cambium between its xylem and phloem.'
    note: 'Dicot stems have open bundles and can form secondary tissues.'
  - key: position-of-protoxylem
    name: Position of protoxylem
    expression: 'Xylem is exarch in roots and endarch in stems.'
    note: 'Exarch protoxylem faces the periphery; endarch protoxylem faces the pith.'
  - key: casparian-strips
    name: Casparian strips
    expression: 'Casparian strips are deposits of suberin in the walls of the root endodermis.'
    note: 'Suberin is impermeable to water.'
  - key: stele
    name: Stele
    expression: 'The stele is all the tissue inside the endodermis.'
    note: 'It includes pericycle, vascular bundles and pith.'
  - key: guard-cells
    name: Guard cells
    expression: 'Guard cells are bean-shaped in most plants and dumb-bell-shaped in grasses.'
    note: 'They have chloroplasts, and the wall facing the pore is thickened.'
  - key: bulliform-cells
    name: Bulliform cells
    expression: 'Bulliform cells are large, empty cells in the upper epidermis of grass leaves.'
    note: 'When they become flaccid, the leaf curls inwards and loses less water.'
questions:
  - key: casparian-strip-layer
    topic: organ-anatomy
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Casparian strips are found in which layer of a young root?
    options:
      - 'Conjunctive tissue'
      - 'Epiblema'
      - 'Pericycle'
      - 'Endodermis'
    answer: 'D'
    solution: |-
      The endodermis, the innermost layer of the cortex, has water-impermeable Casparian strips. The pericycle lies just inside it and lacks them.
  - key: meaning-of-open-bundle
    topic: tissue-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A vascular bundle is described as conjoint and open. What does this mean?
    options:
      - 'Xylem and phloem share a radius, with cambium between them'
      - 'Xylem and phloem share a radius, with no cambium between them'
      - 'Xylem and phloem lie on different radii, with no bundle sheath'
      - 'Xylem and phloem lie on different radii, separated by cambium'
    answer: 'A'
    solution: |-
      Conjoint means that xylem and phloem lie along the same radius. Open means that cambium is present, so secondary tissues can form. Tissues on alternate radii make a radial bundle.
  - key: ground-tissue-members
    topic: tissue-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which set contains only parts of the ground tissue system?
    options:
      - 'Cortex, pith and mesophyll'
      - 'Pericycle, phloem and cortex'
      - 'Mesophyll, guard cells and pith'
      - 'Cortex, trichomes and pith'
    answer: 'A'
    solution: |-
      Ground tissue is everything except the epidermal and vascular systems. Trichomes and guard cells are epidermal, and phloem is vascular.
  - key: grass-leaf-rolling
    topic: organ-anatomy
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The leaves of a grass curl inwards on a hot, dry afternoon. Which change causes this?
    options:
      - 'Palisade cells below the upper epidermis lose turgor'
      - 'Bulliform cells of the upper epidermis lose turgor'
      - 'Subsidiary cells of the lower epidermis gain turgor'
      - 'Bulliform cells of the upper epidermis gain turgor'
    answer: 'B'
    solution: |-
      Flaccid bulliform cells shorten the upper surface, so the leaf curls and loses less water. When they are turgid the leaf lies flat. A grass leaf has no distinct palisade layer.
  - key: epidermal-structures
    topic: tissue-systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which statements are correct?

      I. Root hairs are unicellular extensions of epidermal cells.

      II. In bean-shaped guard cells, the wall away from the pore is the thickest.

      III. The stomatal apparatus includes the subsidiary cells.

      IV. A thick cuticle covers the absorbing region of a root.
    options:
      - 'I, II and III only'
      - 'II and IV only'
      - 'I and II only'
      - 'I and III only'
    answer: 'D'
    solution: |-
      Root hairs are unicellular (I), and the stomatal apparatus is the pore, guard cells and subsidiary cells (III). The guard cell wall facing the pore is the thick one, and roots lack a cuticle.
  - key: unknown-section
    topic: organ-anatomy
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A transverse section shows twelve xylem groups alternating with phloem groups, protoxylem towards the outside, and a large pith. From which organ was it cut?
    options:
      - 'A dicot stem'
      - 'A monocot root'
      - 'A dicot root'
      - 'A monocot stem'
    answer: 'B'
    solution: |-
      Alternating xylem and phloem with exarch xylem identify a root. More than six xylem groups and a large pith identify a monocot; a dicot root usually has two to four.
  - key: needle-through-stem
    topic: organ-anatomy
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A fine needle is pushed along a radius of a young sunflower stem, through a vascular bundle, to the pith. In which order does it meet these tissues?
    options:
      - 'Starch sheath, pericycle, phloem, metaxylem, protoxylem'
      - 'Pericycle, starch sheath, protoxylem, metaxylem, phloem'
      - 'Starch sheath, pericycle, phloem, protoxylem, metaxylem'
      - 'Pericycle, starch sheath, phloem, metaxylem, protoxylem'
    answer: 'A'
    solution: |-
      The starch sheath is the endodermis, with the pericycle inside it. Phloem lies outside the cambium and xylem inside it. Stem xylem is endarch, so the needle meets metaxylem before the protoxylem next to the pith.
  - key: three-unlabelled-slides
    topic: organ-anatomy
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Slide P shows four exarch xylem groups and very little pith. Slide Q shows scattered conjoint bundles with water-containing cavities. Slide R shows a ring of conjoint, endarch bundles with cambium. Which predictions are correct?

      I. In P, part of the vascular cambium will arise from the pericycle.

      II. In Q, the hypodermis is collenchymatous.

      III. In Q, phloem parenchyma is absent.

      IV. In R, the innermost layer of the cortex is rich in starch.
    options:
      - 'I, III and IV only'
      - 'III and IV only'
      - 'II, III and IV only'
      - 'I and II only'
    answer: 'A'
    solution: |-
      P is a dicot root, whose pericycle forms lateral roots and part of the vascular cambium (I). Q is a monocot stem: it lacks phloem parenchyma (III), and its hypodermis is sclerenchymatous, so II is false. R is a dicot stem, whose endodermis is the starch sheath (IV).

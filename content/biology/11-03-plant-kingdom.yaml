name: Plant Kingdom
class: 11
examUnits: [Diversity in living world]
streams: [NEET, MHTCET]
topics:
  - key: algae
    name: Algae
    remedy: |-
      Students mix up the pigments and stored foods of brown and red algae. Learn each class as one line: green has chlorophyll b and starch, brown has chlorophyll c with mannitol or laminarin, and red has chlorophyll d and floridean starch. Red algae have no flagellated stage.
  - key: bryophytes-and-pteridophytes
    name: Bryophytes and pteridophytes
    remedy: |-
      The common error is to assume that the visible green plant is always diploid. Sketch the life cycle and mark meiosis at spore formation: everything from spore to gamete is haploid. The main plant is a gametophyte in mosses but a sporophyte in ferns.
  - key: seed-plants
    name: Gymnosperms and the seed habit
    remedy: |-
      Students carry angiosperm facts over to gymnosperms and give them fruits or triploid endosperm. Remember that their ovules are naked and that the food tissue of the seed is the haploid female gametophyte. Compare *Pinus* and *Cycas* for roots, branching and the position of the sexes.
note: |-
  ### Algae

  Algae are thalloid, mostly aquatic autotrophs, classified by pigments, stored food and flagella. Sexual reproduction may be isogamous, anisogamous or oogamous. Brown algae yield algin; red algae yield agar and carrageen.

  ### Bryophytes

  The main plant is a **haploid gametophyte** without vascular tissue. Its sporophyte, made of foot, seta and capsule, depends on it. Water is needed for fertilisation. *Marchantia* reproduces by gemmae, and mosses pass through a protonema stage.

  ### Pteridophytes

  These are the first land plants with xylem and phloem. The main plant is a **diploid sporophyte**, and the gametophyte is usually a small, free-living prothallus. Most are homosporous. *Selaginella* and *Salvinia* are **heterosporous**, a step towards the seed habit.

  ### Gymnosperms

  - Ovules are not enclosed in an ovary, so the seeds are naked.
  - All are heterosporous, and neither gametophyte lives independently.
  - *Pinus* has mycorrhizae; *Cycas* has coralloid roots with cyanobacteria.
formulas:
  - key: green-algae
    name: Green algae
    expression: 'Chlorophyceae have chlorophylls a and b and store starch.'
    note: 'Examples are *Volvox*, *Ulothrix*, *Spirogyra* and *Chara*.'
  - key: brown-algae
    name: Brown algae
    expression: 'Phaeophyceae have chlorophylls a and c with fucoxanthin and store laminarin or mannitol.'
    note: 'Their motile cells have two unequal lateral flagella.'
  - key: red-algae
    name: Red algae
    expression: 'Rhodophyceae have phycoerythrin, store floridean starch and lack flagella.'
    note: '*Gelidium* and *Gracilaria* yield agar.'
  - key: dominant-generation
    name: Dominant generation
    expression: 'The gametophyte dominates in bryophytes and the sporophyte in vascular plants.'
    note: 'The sporophyte makes haploid spores by meiosis.'
  - key: heterospory
    name: Heterospory
    expression: 'Heterosporous plants make microspores and megaspores.'
    note: 'It occurs in *Selaginella*, *Salvinia* and all seed plants.'
  - key: pteridophyte-classes
    name: Pteridophyte classes
    expression: 'The four classes are Psilopsida, Lycopsida, Sphenopsida and Pteropsida.'
    note: 'Examples, in order, are *Psilotum*, *Selaginella*, *Equisetum* and *Pteris*.'
questions:
  - key: commercial-source-of-agar
    topic: algae
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which alga is a commercial source of agar?
    options:
      - '*Chlamydomonas*'
      - '*Laminaria*'
      - '*Sargassum*'
      - '*Gracilaria*'
    answer: 'D'
    solution: |-
      Agar comes from the red algae *Gracilaria* and *Gelidium*. Brown algae such as *Laminaria* yield algin instead.
  - key: seaweed-food-reserve
    topic: algae
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A seaweed releases pear-shaped zoospores with two unequal, laterally attached flagella. Which pigment and food reserve is it expected to have?
    options:
      - 'Chlorophyll b and starch'
      - 'Fucoxanthin and laminarin'
      - 'Phycoerythrin and mannitol'
      - 'Fucoxanthin and floridean starch'
    answer: 'B'
    solution: |-
      Two unequal lateral flagella identify a brown alga. Brown algae contain fucoxanthin and store laminarin or mannitol. Floridean starch belongs to red algae, which have no flagella.
  - key: moss-ploidy
    topic: bryophytes-and-pteridophytes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which part of a moss is diploid?
    options:
      - 'Protonema'
      - 'Seta'
      - 'Rhizoid'
      - 'Antheridium'
    answer: 'B'
    solution: |-
      The foot, seta and capsule develop from the zygote and make up the diploid sporophyte. The protonema, rhizoids and sex organs belong to the haploid gametophyte.
  - key: pinus-and-cycas
    topic: seed-plants
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which feature is found in *Cycas* but not in *Pinus*?
    options:
      - 'Roots that house cyanobacteria'
      - 'Ovules without an ovary wall'
      - 'Male and female cones on one tree'
      - 'Spores of two different kinds'
    answer: 'A'
    solution: |-
      *Cycas* has coralloid roots with nitrogen-fixing cyanobacteria. Naked ovules and heterospory occur in both, and it is *Pinus* that bears both kinds of cone on one tree.
  - key: fern-distribution
    topic: bryophytes-and-pteridophytes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Most pteridophytes are restricted to cool, damp and shady places.

      **Reason:** The sporophyte of a pteridophyte lacks water-conducting tissue.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'C'
    solution: |-
      The restriction is real, but it arises because the prothallus needs moisture and the male gametes swim to the archegonium. The sporophyte has well-developed xylem, so the reason is false.
  - key: match-algal-reproduction
    topic: algae
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each alga with its gametes.

      | Alga | Gametes |
      | --- | --- |
      | P. *Ulothrix* | 1. Similar, without flagella |
      | Q. *Spirogyra* | 2. Static egg, motile male |
      | R. *Fucus* | 3. Similar, with flagella |
      | S. *Polysiphonia* | 4. Static egg, non-motile male |
    options:
      - 'P-3, Q-1, R-2, S-4'
      - 'P-1, Q-3, R-4, S-2'
      - 'P-1, Q-3, R-2, S-4'
      - 'P-3, Q-1, R-4, S-2'
    answer: 'A'
    solution: |-
      *Ulothrix* and *Spirogyra* are both isogamous, but only *Ulothrix* has flagellated gametes. *Fucus* and *Polysiphonia* are both oogamous, but the red alga *Polysiphonia* has no motile cells.
  - key: identify-land-plant
    topic: bryophytes-and-pteridophytes
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A plant has xylem, needs external water for fertilisation, and produces male and female gametophytes from spores of different sizes. It forms no seeds. Which pair contains only plants that fit?
    options:
      - '*Selaginella* and *Salvinia*'
      - '*Equisetum* and *Dryopteris*'
      - '*Salvinia* and *Marchantia*'
      - '*Selaginella* and *Lycopodium*'
    answer: 'A'
    solution: |-
      A seedless vascular plant is a pteridophyte, and spores of two sizes make it heterosporous, as *Selaginella* and *Salvinia* are. *Lycopodium*, *Equisetum* and *Dryopteris* are homosporous, and *Marchantia* has no xylem.
  - key: chromosomes-across-groups
    topic: seed-plants
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Leaf cells of a moss, a fern and a pine have 20, 60 and 24 chromosomes, respectively. How many chromosomes are in a cell of the moss capsule wall, the fern prothallus and the food-storing tissue around the pine embryo, in that order?
    options:
      - '40, 30 and 36'
      - '40, 30 and 12'
      - '20, 30 and 36'
      - '20, 60 and 12'
    answer: 'B'
    solution: |-
      A moss leaf is haploid, so its sporophytic capsule wall has 40. A fern leaf is diploid, so its prothallus has 30. A pine leaf is diploid, and the food tissue of its seed is the female gametophyte, with 12. The value 36 wrongly assumes the triploid endosperm of angiosperms.

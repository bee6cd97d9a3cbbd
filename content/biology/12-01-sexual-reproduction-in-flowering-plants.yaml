name: Sexual Reproduction in Flowering Plants
class: 12
examUnits: [Reproduction]
streams: [NEET, MHTCET]
topics:
  - key: gametophytes
    name: Pollen and embryo sac development
    remedy: |-
      Students forget that one meiosis gives four pollen grains but only one functional megaspore. Draw both pathways and mark every division and ploidy. The typical embryo sac has eight nuclei but seven cells, because the central cell holds two.
  - key: pollination
    name: Pollination and outbreeding
    remedy: |-
      Geitonogamy is often treated as genetic cross-pollination because it needs a pollinator. Ask whether the pollen comes from the same flower, the same plant or another plant. Only the last, xenogamy, brings in a different genotype.
  - key: seed-and-fruit
    name: Fertilisation, seed and fruit
    remedy: |-
      Ploidy questions go wrong when every part of a seed is assumed to come from fertilisation. Trace each part to its origin: the seed coat and perisperm are maternal, the embryo is diploid, and the endosperm has two maternal sets and one paternal set.
note: |-
  ### Gametophytes

  The anther wall has an epidermis, endothecium, middle layers and a nourishing **tapetum**. Each microspore mother cell gives four pollen grains, whose exine contains sporopollenin. In the ovule, one of four megaspores survives. Three rounds of mitosis make a **seven-celled, eight-nucleate** embryo sac.

  ### Pollination

  Autogamy occurs within a flower, geitonogamy between flowers of one plant and xenogamy between plants. Self-incompatibility and unisexual flowers encourage outbreeding. Cleistogamous flowers never open and always self-pollinate.

  ### Double fertilisation

  One male gamete fuses with the egg, forming the diploid zygote. The other fuses with two polar nuclei, forming the triploid primary endosperm nucleus.

  - The ovule becomes the seed and the ovary the fruit.
  - Integuments become the seed coat.
  - Persistent nucellus is called perisperm.

  **Apomixis** makes seeds without fertilisation, whereas **parthenocarpy** makes fruits without it.
formulas:
  - key: pollen-wall
    name: Pollen wall
    expression: 'The exine contains sporopollenin, and the intine is made of cellulose and pectin.'
    note: 'Sporopollenin is absent at the germ pores.'
  - key: embryo-sac
    name: Embryo sac
    expression: 'A typical embryo sac has one egg, two synergids, three antipodals and a central cell with two polar nuclei.'
    note: 'It is seven-celled and eight-nucleate, and develops from one megaspore.'
  - key: unisexual-flowers
    name: Unisexual flowers
    expression: 'Monoecy prevents autogamy, while dioecy prevents both autogamy and geitonogamy.'
    note: 'Maize and castor are monoecious; papaya is dioecious.'
  - key: double-fertilisation
    name: Double fertilisation
    expression: 'Syngamy forms a diploid zygote, and triple fusion forms a triploid endosperm nucleus.'
    note: 'Both male gametes come from one pollen grain.'
  - key: perisperm
    name: Perisperm
    expression: 'Perisperm is diploid nucellus that persists in the seed.'
    note: 'It occurs in black pepper and beet.'
  - key: apomixis
    name: Apomixis
    expression: 'Apomixis is the formation of seeds without fertilisation.'
    note: 'Nucellar embryos, as in citrus and mango, are clones of the mother plant.'
questions:
  - key: nourishing-anther-layer
    topic: gametophytes
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which layer of the anther wall nourishes the developing pollen grains?
    options:
      - 'Tapetum'
      - 'Middle layer'
      - 'Epidermis'
      - 'Endothecium'
    answer: 'A'
    solution: |-
      The tapetum, the innermost layer, nourishes the pollen. The outer three layers protect the anther and help it to open.
  - key: embryo-sac-divisions
    topic: gametophytes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How many successive rounds of mitosis turn a functional megaspore into a typical embryo sac, and how many cells does the sac have?
    options:
      - 'Two rounds; seven cells'
      - 'Three rounds; eight cells'
      - 'Three rounds; seven cells'
      - 'Four rounds; eight cells'
    answer: 'C'
    solution: |-
      Three rounds give two, four and then eight nuclei. Six nuclei are enclosed in separate cells and two share the central cell, making seven cells.
  - key: isolated-castor-plant
    topic: pollination
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A castor plant with separate male and female flowers sets seed after pollination in a sealed glasshouse that holds no other plant. Which kind of pollination took place?
    options:
      - 'Xenogamy'
      - 'Cleistogamy'
      - 'Autogamy'
      - 'Geitonogamy'
    answer: 'D'
    solution: |-
      Pollen moved between different flowers of one plant, which is geitonogamy. Unisexual flowers rule out autogamy, and xenogamy needs a second plant.
  - key: feathery-stigma
    topic: pollination
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A flower has exposed stamens, light non-sticky pollen, a feathery stigma and one ovule. What is its most likely pollinating agent?
    options:
      - 'Wind'
      - 'Birds'
      - 'Bees'
      - 'Water'
    answer: 'A'
    solution: |-
      Light, dry pollen travels in air, and a feathery stigma traps it. Animal-pollinated flowers usually have sticky pollen and offer a reward.
  - key: crossing-unisexual-flowers
    topic: pollination
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** In a controlled cross of papaya, the female flowers need no bagging.

      **Reason:** The female flowers of papaya need no emasculation.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'D'
    solution: |-
      Female flowers have no anthers to remove, so the reason is true. They must still be bagged to keep unwanted pollen off the stigma, so the assertion is false.
  - key: seed-tissue-chromosomes
    topic: seed-and-fruit
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The endosperm cells of a diploid plant with a typical embryo sac have 27 chromosomes. How many chromosomes are in a synergid and a perisperm cell, respectively?
    options:
      - '9 and 18'
      - '18 and 27'
      - '9 and 27'
      - '18 and 18'
    answer: 'A'
    solution: |-
      Endosperm is triploid, so $n=9$. A synergid is haploid, with 9. Perisperm is persistent nucellus, a diploid maternal tissue, with 18.
  - key: meioses-for-seed-set
    topic: gametophytes
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A pea plant bears 15 pods with 8 seeds in each. What is the minimum number of mother cells, male and female together, that underwent meiosis to produce these seeds?
    options:
      - '60'
      - '150'
      - '180'
      - '240'
    answer: 'B'
    solution: |-
      The 120 seeds need 120 embryo sacs, each from its own megaspore mother cell. They also need 120 pollen grains, from $120/4=30$ microspore mother cells. The total is 150. One pollen grain supplies both male gametes for a seed.
  - key: genotypes-within-seed
    topic: seed-and-fruit
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A plant of genotype Aabb is pollinated by one of genotype aaBb. Its embryo sacs are of the typical monosporic kind. One seed has an embryo of genotype AaBb. What are the genotypes of the endosperm and seed coat of that seed, respectively?
    options:
      - 'AaaBBb and AaBb'
      - 'AAaBbb and AaBb'
      - 'AaaBbb and Aabb'
      - 'AAaBbb and Aabb'
    answer: 'D'
    solution: |-
      Only the mother can supply A and only the father B, so the egg was Ab and the male gametes aB. Both polar nuclei come from the same megaspore as the egg and are Ab. The endosperm is therefore AAaBbb. The seed coat develops from the maternal integuments and is Aabb.
  - key: fate-of-ovule
    topic: seed-and-fruit
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      After fertilisation, what do the integuments of an ovule become?
    options:
      - 'Cotyledons'
      - 'Endosperm'
      - 'Seed coat'
      - 'Fruit wall'
    answer: 'C'
    solution: |-
      The integuments harden into the seed coat. The fruit wall develops from the wall of the ovary.
  - key: pollen-fossils
    topic: gametophytes
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      Which substance makes the outer wall of a pollen grain highly resistant to decay?
    options:
      - 'Callose'
      - 'Cellulose'
      - 'Sporopollenin'
      - 'Pectin'
    answer: 'C'
    solution: |-
      The exine contains sporopollenin, which withstands heat, acids and alkalis. Cellulose and pectin form the delicate intine.
  - key: entry-of-pollen-tube
    topic: pollination
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      Which structure guides the pollen tube into the embryo sac?
    options:
      - 'Antipodal cells at the chalazal end'
      - 'Filiform apparatus of a synergid'
      - 'Suspensor of the young embryo'
      - 'Polar nuclei of the central cell'
    answer: 'B'
    solution: |-
      The filiform apparatus, at the micropylar tip of the synergids, guides the tube into one synergid, where it releases its two male gametes.
  - key: apple-flesh
    topic: seed-and-fruit
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      Why is an apple called a false fruit?
    options:
      - 'Its embryos develop from the nucellus'
      - 'The thalamus forms much of its flesh'
      - 'It develops without any fertilisation'
      - 'Its seeds have no stored endosperm'
    answer: 'B'
    solution: |-
      A true fruit develops from the ovary alone. In apple the thalamus also contributes. A fruit formed without fertilisation is called parthenocarpic.

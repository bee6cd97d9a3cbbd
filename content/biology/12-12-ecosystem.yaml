name: Ecosystem
class: 12
examUnits: [Ecology and environment]
streams: [NEET, MHTCET]
topics:
  - key: productivity
    name: Productivity and decomposition
    remedy: |-
      Students pass gross productivity on to herbivores, forgetting that plants respire part of it. Subtract respiration first. For decomposition, link each process with its agent: detritivores fragment, water leaches, and microbial enzymes carry out catabolism.
  - key: energy-flow
    name: Energy flow and pyramids
    remedy: |-
      A secondary consumer is often placed at the second trophic level, when it is at the third. Write the chain from the producer and count the arrows before applying the ten per cent law. Pyramids of number and biomass can be inverted, but a pyramid of energy cannot.
note: |-
  ### Productivity

  **Gross primary productivity** is the rate at which photosynthesis makes organic matter. Subtracting plant respiration leaves **net primary productivity**, which is available to heterotrophs. **Secondary productivity** is the rate at which consumers form new organic matter.

  ### Decomposition

  Fragmentation, leaching and catabolism act on detritus at the same time. **Humification** forms dark, resistant humus, and **mineralisation** releases inorganic nutrients. Decay is fast in warm, moist, aerated soil, and slow when detritus is rich in lignin or chitin.

  ### Energy flow

  Energy moves one way, from producers to consumers, and about a tenth passes to each next level. This keeps food chains short. On land, more energy flows through the detritus chain; in water, the grazing chain is the main route.

  ### Pyramids

  The pyramid of **energy** is always upright. That of **biomass** is often inverted in the sea, and that of **numbers** can be inverted on a single tree.
formulas:
  - key: net-primary-productivity
    name: Net primary productivity
    expression: '$$\mathrm{NPP}=\mathrm{GPP}-R$$'
    note: 'GPP is gross primary productivity and $R$ is the producers'' respiratory loss.'
  - key: global-productivity
    name: Global productivity
    expression: 'The biosphere''s annual net primary productivity is about 170 billion tonnes of dry organic matter.'
    note: 'Oceans give only about 55 billion tonnes, although they cover about 70% of the surface.'
  - key: captured-sunlight
    name: Captured sunlight
    expression: 'Plants capture only 2 to 10% of photosynthetically active radiation.'
    note: 'This radiation is itself less than half of the incident sunlight.'
  - key: ten-per-cent-law
    name: Ten per cent law
    expression: 'About 10% of the energy at one trophic level passes to the next.'
    note: 'The rest is lost in respiration or goes to decomposers.'
  - key: standing-crop
    name: Standing crop
    expression: 'Standing crop is the living material at a trophic level at a given time.'
    note: 'Dry mass is a more accurate measure than fresh mass.'
  - key: rate-of-decomposition
    name: Rate of decomposition
    expression: 'Detritus rich in nitrogen and sugars decays faster than detritus rich in lignin and chitin.'
    note: 'Cold and lack of oxygen slow decomposition.'
  - key: limits-of-pyramids
    name: Limits of pyramids
    expression: 'Ecological pyramids leave out decomposers and assume a simple food chain.'
    note: 'They also ignore species that feed at more than one level.'
questions:
  - key: breaking-leaf-litter
    topic: productivity
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Millipedes chew fallen leaves into smaller pieces. This step of decomposition is
    options:
      - 'leaching'
      - 'mineralisation'
      - 'humification'
      - 'fragmentation'
    answer: 'D'
    solution: |-
      Detritivores break detritus into small particles by fragmentation. Mineralisation is the microbial release of inorganic nutrients.
  - key: grassland-budget
    topic: productivity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a year, each square metre of a grassland fixes 9000 kJ by photosynthesis, and its plants respire 3600 kJ. The energy available to herbivores and decomposers is
    options:
      - '5400 kJ'
      - '900 kJ'
      - '540 kJ'
      - '12600 kJ'
    answer: 'A'
    solution: |-
      Heterotrophs can use the net primary production: $9000-3600=5400$ kJ. The ten per cent law concerns what the next level stores, not what is available to it.
  - key: fastest-decay
    topic: productivity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which detritus will decompose fastest?
    options:
      - 'Nitrogen-rich leaves in warm, moist, aerated soil'
      - 'Nitrogen-rich leaves in cold, moist, aerated soil'
      - 'Lignin-rich twigs in warm, moist, aerated soil'
      - 'Nitrogen-rich leaves in warm, oxygen-free marsh mud'
    answer: 'A'
    solution: |-
      Decomposers work fastest with warmth, moisture, oxygen and nitrogen-rich food. Lignin, cold and lack of oxygen each slow them.
  - key: energy-at-frog-level
    topic: energy-flow
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Grasshoppers eat grass, frogs eat the grasshoppers and snakes eat the frogs. If the grass stores 40,000 kJ, how much reaches the secondary consumers under the ten per cent law?
    options:
      - '4000 kJ'
      - '40 kJ'
      - '400 kJ'
      - '4 kJ'
    answer: 'C'
    solution: |-
      Frogs are the secondary consumers, two transfers from the grass. They receive $40000\times0.1\times0.1=400$ kJ.
  - key: marine-pyramid-assertion
    topic: energy-flow
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      **Assertion:** In the open sea, the pyramid of energy is inverted.

      **Reason:** The standing crop of phytoplankton can be smaller than that of the animals it supports.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'The assertion is false, but the reason is true'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
    answer: 'B'
    solution: |-
      Phytoplankton multiply and are eaten quickly, so a small standing crop can support a larger one. This inverts the pyramid of biomass. Energy is lost at every transfer, so its pyramid stays upright.
  - key: food-chain-statements
    topic: energy-flow
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which statements are correct?

      I. One species can occupy more than one trophic level.

      II. On land, more energy flows through the detritus chain than through the grazing chain.

      III. Decomposers form the top tier of an ecological pyramid.
    options:
      - 'I and III only'
      - 'I, II and III'
      - 'I and II only'
      - 'II and III only'
    answer: 'C'
    solution: |-
      An omnivore feeds at several levels, and most land plant matter enters the detritus chain. Ecological pyramids give decomposers no tier, so III is false.
  - key: work-back-to-gross-production
    topic: productivity
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The secondary consumers in a pond store 60 kJ per square metre in a year. Each consumer level stores 10% of the net production of the level below, and producers respire 25% of what they fix. The annual gross primary production per square metre is
    options:
      - '24000 kJ'
      - '6000 kJ'
      - '7500 kJ'
      - '8000 kJ'
    answer: 'D'
    solution: |-
      Herbivores store 600 kJ, so net primary production is 6000 kJ. This is 75% of the gross value, which is $6000/0.75=8000$ kJ.

      Adding 25% of the net value wrongly gives 7500 kJ.
  - key: omnivore-energy-budget
    topic: energy-flow
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A bird population stores 100 kJ of new biomass. Of this, 60 kJ comes from eating plants, 30 kJ from herbivorous insects and 10 kJ from spiders that eat only herbivorous insects. Every transfer is 10% efficient, starting from net primary production. If plants respire 20% of what they fix, the gross primary production needed is
    options:
      - '16,320 kJ'
      - '17,000 kJ'
      - '13,600 kJ'
      - '12,500 kJ'
    answer: 'B'
    solution: |-
      The three routes have one, two and three transfers. They need 600, 3000 and 10,000 kJ of net primary production, or 13,600 kJ in all.

      This is 80% of the gross production, which is therefore 17,000 kJ.

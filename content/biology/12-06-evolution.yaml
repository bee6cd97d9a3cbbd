name: Evolution
class: 12
examUnits: [Genetics and evolution]
streams: [NEET, MHTCET]
topics:
  - key: origin-and-evidence
    name: Origin of life, evidence and human evolution
    remedy: |-
      Students decide between homology and analogy from function. Ask about origin instead: the same basic structure means homology and divergence, while different structures doing one job mean analogy and convergence. Put the human ancestors on a timeline with their brain sizes.
  - key: mechanisms
    name: Selection and the Hardy-Weinberg principle
    remedy: |-
      The common mistake is to use the frequency of the recessive phenotype as the allele frequency. It is $q^2$, so take its square root first and then find $p$ and $2pq$. Remember that selection acts on variation that already exists; need does not create it.
note: |-
  ### Origin and evidence

  Oparin and Haldane proposed that chemical evolution preceded life. Miller obtained amino acids by sparking methane, ammonia, hydrogen and water vapour.

  **Homologous** organs share an origin and show divergence. **Analogous** organs share a function and show convergence. Darwin's finches and Australian marsupials illustrate adaptive radiation.

  ### Mechanisms

  Darwin stressed small heritable variations and differences in reproductive success; de Vries stressed large mutations. Selection may be **stabilising, directional or disruptive**.

  In a large, randomly mating population with no selection, mutation or migration, allele frequencies $p$ and $q$ stay constant, and the genotype frequencies satisfy:

  $$p^2+2pq+q^2=1$$

  **Genetic drift** changes frequencies by chance, especially in small populations and among a few founders.

  ### Human evolution

  Australopithecines were followed by *Homo habilis* (brain 650 to 800 cc), *Homo erectus* (about 900 cc) and Neanderthals (about 1400 cc). *Homo sapiens* arose in Africa and spread across the continents.
formulas:
  - key: millers-experiment
    name: 'Miller''s experiment'
    expression: 'Electric discharges in methane, ammonia, hydrogen and water vapour produced amino acids.'
    note: 'The mixture contained no free oxygen.'
  - key: homology
    name: Homology
    expression: 'Homologous organs share a basic structure and indicate divergent evolution.'
    note: 'Examples are mammalian forelimbs, and the thorn of *Bougainvillea* and tendril of *Cucurbita*.'
  - key: analogy
    name: Analogy
    expression: 'Analogous organs share a function but not an origin, and indicate convergent evolution.'
    note: 'Examples are the eyes of octopus and mammals, and potato and sweet potato.'
  - key: hardy-weinberg-principle
    name: Hardy-Weinberg principle
    expression: 'Allele frequencies stay constant unless an evolutionary force acts on a population.'
    note: 'With allele frequencies $p+q=1$, the genotype frequencies are $p^2$, $2pq$ and $q^2$.'
  - key: types-of-selection
    name: Types of selection
    expression: 'Stabilising selection favours the mean, directional selection one extreme and disruptive selection both extremes.'
    note: 'The peak narrows, shifts or splits, respectively.'
  - key: brain-capacities
    name: Brain capacities
    expression: 'Brain size was 650 to 800 cc in *Homo habilis*, about 900 cc in *Homo erectus* and about 1400 cc in Neanderthals.'
    note: '*Homo erectus* lived about 1.5 million years ago.'
questions:
  - key: gas-absent-from-flask
    topic: origin-and-evidence
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which gas was absent from the mixture in Miller's experiment?
    options:
      - 'Hydrogen'
      - 'Oxygen'
      - 'Ammonia'
      - 'Methane'
    answer: 'B'
    solution: |-
      Miller modelled a reducing atmosphere with methane, ammonia, hydrogen and water vapour. It contained no free oxygen.
  - key: convergent-pair
    topic: origin-and-evidence
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which pair of structures is a result of convergent evolution?
    options:
      - 'Tuber of potato and storage root of sweet potato'
      - 'Heart of a frog and heart of a pigeon'
      - 'Thorn of *Bougainvillea* and tendril of *Cucurbita*'
      - 'Flipper of a whale and foreleg of a cheetah'
    answer: 'A'
    solution: |-
      A potato is a stem and a sweet potato is a root, but both store food, so they are analogous. Each of the other pairs shares an origin and is homologous.
  - key: beak-depth-distribution
    topic: mechanisms
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph shows beak depth in a bird population before and after many generations of selection.

      ![Distributions of beak depth before selection, drawn dashed, and after selection, drawn solid](../figures/biology-selection-curves.svg)

      Which kind of selection has acted?
    options:
      - 'Stabilising selection against both extremes'
      - 'Directional selection for deeper beaks'
      - 'Disruptive selection against the mean'
      - 'Directional selection for shallower beaks'
    answer: 'C'
    solution: |-
      One central peak has become two, so birds at both extremes left more offspring than those near the mean. Stabilising selection would narrow the peak, and directional selection would shift it.
  - key: storm-blown-beetles
    topic: mechanisms
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A storm carries six beetles to an island. By chance, four of them have an allele that is rare on the mainland and has no effect on fitness. The allele is common among their descendants. What does this illustrate?
    options:
      - 'Directional selection'
      - 'Adaptive radiation'
      - 'Saltation'
      - 'Founder effect'
    answer: 'D'
    solution: |-
      A small chance sample started the new population, which is the founder effect, a form of genetic drift. Selection is not involved because the allele does not affect fitness.
  - key: resistant-bacteria
    topic: mechanisms
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Repeated use of an antibiotic can make resistant bacteria common.

      **Reason:** Bacteria produce the particular mutations that they need in response to the antibiotic.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'C'
    solution: |-
      Mutations arise without regard to need. The antibiotic kills sensitive cells, leaving variants that were already resistant to multiply. The assertion is true and the reason is false.
  - key: match-human-ancestors
    topic: origin-and-evidence
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each form with its description.

      | Form | Description |
      | --- | --- |
      | P. *Dryopithecus* | 1. Ape-like, about 15 million years ago |
      | Q. *Homo habilis* | 2. Brain of about 900 cc |
      | R. *Homo erectus* | 3. Buried its dead |
      | S. Neanderthal | 4. Brain of 650 to 800 cc |
    options:
      - 'P-3, Q-4, R-2, S-1'
      - 'P-3, Q-2, R-4, S-1'
      - 'P-1, Q-4, R-2, S-3'
      - 'P-1, Q-2, R-4, S-3'
    answer: 'C'
    solution: |-
      *Dryopithecus* was an early ape-like primate. *Homo habilis* had a brain of 650 to 800 cc and *Homo erectus* one of about 900 cc. Neanderthals, with about 1400 cc, buried their dead.
  - key: carriers-among-dominant
    topic: mechanisms
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a plant population in Hardy-Weinberg equilibrium, 84% of plants have the dominant purple flowers. What fraction of the purple-flowered plants are heterozygous?
    options:
      - '$\frac{12}{25}$'
      - '$\frac{4}{7}$'
      - '$\frac{3}{7}$'
      - '$\frac{2}{3}$'
    answer: 'B'
    solution: |-
      Here $q^2=0.16$, so $q=0.4$ and $p=0.6$. Heterozygotes form $2pq=0.48$ of all plants, and $0.48/0.84=\frac{4}{7}$ of the purple ones. The value $\frac{12}{25}$ is their share of the whole population.
  - key: one-generation-of-selection
    topic: mechanisms
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      In a large insect population in Hardy-Weinberg equilibrium, 25% of the larvae are pale, an autosomal recessive trait. A new predator eats every pale larva before it can breed but takes no others. The survivors mate at random. What fraction of their offspring are heterozygous at hatching?
    options:
      - '$\frac{1}{2}$'
      - '$\frac{2}{3}$'
      - '$\frac{3}{8}$'
      - '$\frac{4}{9}$'
    answer: 'D'
    solution: |-
      Initially $q=0.5$, so the genotypes AA, Aa and aa are in the ratio 1 : 2 : 1. The survivors are $\frac13$ AA and $\frac23$ Aa, giving $q=\frac13$ and $p=\frac23$. Random mating gives $2pq=\frac49$. The value $\frac23$ describes the surviving parents, not their offspring.

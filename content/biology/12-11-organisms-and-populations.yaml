name: Organisms and Populations
class: 12
examUnits: [Ecology and environment]
streams: [NEET, MHTCET]
topics:
  - key: growth
    name: Population attributes and growth
    remedy: |-
      Students confuse the growth of the whole population with growth per individual. In logistic growth, the rate per individual falls steadily as numbers rise, while the total rate peaks at half the carrying capacity. Write the equation first, and divide births or deaths by the starting population for a per capita rate.
  - key: interactions
    name: Population interactions
    remedy: |-
      Commensalism, amensalism and mutualism are often mixed up because examples are memorised without their effects. Give each species a plus, a minus or a zero before naming the interaction. Remember that competitors can coexist by partitioning a resource.
note: |-
  ### Attributes

  A population has birth and death rates, a sex ratio and an age distribution; an individual does not. A broad-based age pyramid shows growth. Density can be measured as numbers, biomass or percentage cover.

  ### Growth

  Births and immigration add individuals; deaths and emigration remove them.

  - Unlimited resources give **exponential** growth, a J-shaped curve.
  - Limited resources give **logistic** growth, a sigmoid curve that levels off at the **carrying capacity**.

  ### Interactions

  - **Mutualism** benefits both: fig and wasp, lichens, mycorrhizae.
  - **Competition** harms both. It may end in exclusion, or in coexistence by resource partitioning.
  - **Predation** and **parasitism** benefit one and harm the other. Predators can maintain diversity by holding back strong competitors.
  - **Commensalism** benefits one and leaves the other unaffected: egret and cattle.
  - **Amensalism** harms one and leaves the other unaffected.
formulas:
  - key: change-in-population-size
    name: Change in population size
    expression: '$$N_{t+1}=N_t+B+I-D-E$$'
    note: '$B$, $I$, $D$ and $E$ are the births, immigrants, deaths and emigrants in the interval.'
  - key: exponential-growth
    name: Exponential growth
    expression: '$$N_t=N_0e^{rt}$$'
    note: '$r$ is the intrinsic rate of natural increase; resources are unlimited.'
  - key: logistic-growth
    name: Logistic growth
    expression: '$$\frac{dN}{dt}=rN\,\frac{K-N}K$$'
    note: '$K$ is the carrying capacity. Growth is fastest at $N=K/2$.'
  - key: competitive-exclusion
    name: Competitive exclusion
    expression: 'Two species competing for the same limiting resource cannot coexist indefinitely.'
    note: 'This is Gause''s principle; MacArthur''s warblers avoided exclusion by foraging differently.'
  - key: competitive-release
    name: Competitive release
    expression: 'A species spreads into a wider range when a superior competitor is removed.'
    note: 'In Connell''s experiments, the barnacle *Balanus* excluded *Chthamalus* from part of the shore.'
  - key: brood-parasitism
    name: Brood parasitism
    expression: 'A cuckoo lays its eggs in the nest of another bird, which incubates them.'
    note: 'The eggs have evolved to resemble those of the host.'
  - key: sexual-deceit
    name: Sexual deceit
    expression: 'The orchid *Ophrys* is pollinated by male bees that mistake one petal for a female.'
    note: 'The orchid must co-evolve with the bee to keep the resemblance.'
questions:
  - key: fern-on-tree
    topic: interactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A fern grows on a tree branch and gains light, while the tree is neither helped nor harmed. This is
    options:
      - 'mutualism'
      - 'amensalism'
      - 'commensalism'
      - 'ectoparasitism'
    answer: 'C'
    solution: |-
      One species benefits and the other is unaffected, which defines commensalism. In amensalism one species is harmed.
  - key: deer-census
    topic: growth
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A herd has 400 deer. In one year, 70 are born, 30 die, 15 immigrate and 25 emigrate. Its size at the end of the year is
    options:
      - '430'
      - '450'
      - '440'
      - '480'
    answer: 'A'
    solution: |-
      Add births and immigrants, and subtract deaths and emigrants: $400+85-55=430$. Swapping immigration and emigration gives 450.
  - key: narrow-based-pyramid
    topic: growth
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A population has far fewer pre-reproductive than reproductive individuals. Its age pyramid and likely trend are
    options:
      - 'bell-shaped and stable'
      - 'urn-shaped and expanding'
      - 'urn-shaped and declining'
      - 'triangular and expanding'
    answer: 'C'
    solution: |-
      Few young individuals make a narrow base, giving an urn shape. Fewer will enter the reproductive ages, so the population is likely to decline.
  - key: lizards-sharing-trees
    topic: interactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two lizard species eat the same insects in the same trees. They coexist because one hunts on trunks in the morning and the other among twigs in the afternoon. This illustrates
    options:
      - 'competitive exclusion'
      - 'resource partitioning'
      - 'obligate mutualism'
      - 'interference competition'
    answer: 'B'
    solution: |-
      Using a resource at different places and times reduces competition, allowing both to persist. Exclusion would remove one of the species.
  - key: logistic-rate
    topic: growth
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A fish population grows logistically, with $r=0.4$ per year and a carrying capacity of 2000. When there are 500 fish, its growth rate in fish per year is
    options:
      - '50'
      - '600'
      - '200'
      - '150'
    answer: 'D'
    solution: |-
      The unused fraction of the capacity is $1500/2000=0.75$. The rate is $0.4\times500\times0.75=150$. Exponential growth would give 200.
  - key: match-interactions
    topic: interactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each pair with its interaction.

      | Pair | Interaction |
      | --- | --- |
      | P. *Cuscuta* and hedge plant | I. Mutualism |
      | Q. Fig and its pollinating wasp | II. Competition |
      | R. Egret and cattle | III. Parasitism |
      | S. *Balanus* and *Chthamalus* | IV. Commensalism |
    options:
      - 'P-IV, Q-I, R-III, S-II'
      - 'P-III, Q-I, R-IV, S-II'
      - 'P-II, Q-I, R-IV, S-III'
      - 'P-III, Q-IV, R-I, S-II'
    answer: 'B'
    solution: |-
      *Cuscuta* draws food from its host. The fig and wasp both gain. Egrets catch insects disturbed by unaffected cattle, and the two barnacles compete for space.
  - key: predator-removal
    topic: interactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A crab that feeds mainly on one mussel species is removed from a rocky shore. The mussel spreads, and the number of other attached species falls from 14 to 5. Where both crab and mussel are removed, all 14 persist. The best conclusion is that the crab
    options:
      - 'maintains diversity by limiting a strong competitor'
      - 'is an obligate mutualist of the species that vanished'
      - 'is the main food of the attached species that vanished'
      - 'competes with the mussel for space on the rock surface'
    answer: 'A'
    solution: |-
      The other species survive without the crab as long as the mussel is absent, so they do not need the crab directly. By eating mussels, it prevents their competitive exclusion.
  - key: infer-carrying-capacity
    topic: growth
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A population follows logistic growth. It grows at 80 individuals per year when its size is 200, and at 120 per year when its size is 600. Its carrying capacity and greatest possible growth rate are
    options:
      - '800 and 125 per year'
      - '1000 and 250 per year'
      - '1200 and 120 per year'
      - '1000 and 125 per year'
    answer: 'D'
    solution: |-
      The per capita rate $r(1-N/K)$ is 0.4 at $N=200$ and 0.2 at $N=600$. It falls by 0.1 for every 200 individuals, so $r=0.5$ and $K=1000$.

      Growth peaks at $N=500$, where it is $0.5\times500\times0.5=125$ per year.

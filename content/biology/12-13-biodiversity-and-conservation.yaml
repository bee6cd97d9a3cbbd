name: Biodiversity and Conservation
class: 12
examUnits: [Ecology and environment]
streams: [NEET, MHTCET]
topics:
  - key: patterns
    name: Levels and patterns of biodiversity
    remedy: |-
      Students treat species richness as proportional to area, or count varieties of one species as species diversity. Use ratios in $S=CA^Z$, and remember that the graph is straight only on logarithmic axes. Variation within one species is genetic diversity.
  - key: conservation
    name: Loss and conservation
    remedy: |-
      Any protected place with wildlife tends to get labelled in situ, including zoos and botanical gardens. Ask whether the species is still in its natural habitat. For causes of loss, learn one example for each member of the Evil Quartet, with habitat loss as the most important.
note: |-
  ### Patterns

  Biodiversity has **genetic**, **species** and **ecological** levels. Richness rises towards the equator, where there has been more undisturbed evolutionary time, less seasonality and more solar energy. It also rises with area, along a straight line on logarithmic axes.

  Tilman found that plots with more species were more productive and varied less from year to year. Ehrlich's **rivet popper hypothesis** compares species with the rivets of an aeroplane.

  ### The Evil Quartet

  - **Habitat loss and fragmentation**, the most important cause.
  - **Over-exploitation:** Steller's sea cow and the passenger pigeon.
  - **Alien species:** Nile perch, *Lantana* and water hyacinth.
  - **Co-extinction:** a host and its specific parasites.

  ### Conservation

  **In situ** methods protect the natural habitat: national parks, sanctuaries, biosphere reserves and sacred groves. **Ex situ** methods keep organisms elsewhere: zoos, botanical gardens, seed banks and cryopreserved gametes.
formulas:
  - key: species-area-relationship
    name: Species-area relationship
    expression: '$$\log S=\log C+Z\log A$$'
    note: '$S$ is species richness and $A$ is area. The slope $Z$ is 0.1 to 0.2 within regions and 0.6 to 1.2 for areas as large as whole continents.'
  - key: global-species-estimate
    name: Global species estimate
    expression: 'Robert May estimated that the Earth has about 7 million species.'
    note: 'Only a little over 1.5 million had been described by 2004.'
  - key: largest-groups
    name: Largest groups
    expression: 'Animals make up over 70% of recorded species, and insects over 70% of animals.'
    note: 'Fungal species outnumber those of all vertebrates combined.'
  - key: indias-share
    name: India's share
    expression: 'India has 2.4% of the world''s land and 8.1% of its species diversity.'
    note: 'It is one of the megadiversity countries.'
  - key: hotspots
    name: Hotspots
    expression: 'Biodiversity hotspots have very high species richness, high endemism and rapid habitat loss.'
    note: 'The Western Ghats and Sri Lanka, Indo-Burma and the Himalaya cover parts of India.'
  - key: reasons-to-conserve
    name: Reasons to conserve
    expression: 'The arguments for conservation are narrowly utilitarian, broadly utilitarian and ethical.'
    note: 'They rest on direct products, ecosystem services and intrinsic value, respectively.'
  - key: sacred-groves
    name: Sacred groves
    expression: 'Sacred groves are forest patches protected by community tradition.'
    note: 'They occur in the Khasi and Jaintia Hills, the Aravalli Hills and the Western Ghats.'
questions:
  - key: brinjal-varieties
    topic: patterns
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Varieties of one brinjal species differ in inherited fruit colour and disease resistance. This is an example of
    options:
      - 'species diversity'
      - 'community diversity'
      - 'genetic diversity'
      - 'ecological diversity'
    answer: 'C'
    solution: |-
      Inherited variation within a single species is genetic diversity. Species diversity concerns different species.
  - key: protecting-an-orchid
    topic: conservation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which action conserves a rare orchid in situ?
    options:
      - 'Multiplying it in a tissue culture laboratory'
      - 'Storing its seeds in a regional seed bank'
      - 'Growing it in a botanical garden in its home state'
      - 'Protecting the sacred grove where it grows wild'
    answer: 'D'
    solution: |-
      In situ conservation keeps a species in its natural habitat. A botanical garden is ex situ, however close it is to that habitat.
  - key: moth-and-host
    topic: conservation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A tree species is wiped out. A moth whose larvae can feed only on that tree then disappears too. The loss of the moth is best described as
    options:
      - 'alien species invasion'
      - 'co-extinction'
      - 'competitive exclusion'
      - 'over-exploitation'
    answer: 'B'
    solution: |-
      When a species is lost, those that depend on it in an obligatory way are lost with it. This is co-extinction.
  - key: choosing-a-hotspot
    topic: conservation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which region best fits the description of a biodiversity hotspot?
    options:
      - 'Many species, low endemism, rapid habitat loss'
      - 'Few species, low endemism, very large populations'
      - 'Many species, high endemism, rapid habitat loss'
      - 'Many species, low endemism, undisturbed habitat'
    answer: 'C'
    solution: |-
      Hotspots combine great richness and many species found nowhere else with a serious threat to their habitat.
  - key: tropical-richness
    topic: patterns
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which statements help to explain the high species richness of the tropics?

      I. They have had long periods undisturbed by glaciation.

      II. Their environment is more seasonal and less predictable than that of temperate regions.

      III. They receive more solar energy, which supports higher productivity.
    options:
      - 'I and III only'
      - 'I and II only'
      - 'I, II and III'
      - 'II and III only'
    answer: 'A'
    solution: |-
      Long evolutionary time and high productivity both favour richness. Tropical environments are less seasonal and more predictable, which promotes niche specialisation, so II is false.
  - key: match-causes-of-loss
    topic: conservation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each loss with its main cause.

      | Loss | Cause |
      | --- | --- |
      | P. Steller's sea cow | I. Alien species |
      | Q. Lake Victoria cichlids | II. Co-extinction |
      | R. Species of forest cleared for soya | III. Over-exploitation |
      | S. Parasites of an extinct fish | IV. Habitat loss |
    options:
      - 'P-III, Q-I, R-IV, S-II'
      - 'P-IV, Q-I, R-III, S-II'
      - 'P-III, Q-II, R-IV, S-I'
      - 'P-I, Q-III, R-IV, S-II'
    answer: 'A'
    solution: |-
      The sea cow was hunted to extinction, and introduced Nile perch wiped out many cichlids. Clearing forest removes habitat, while specific parasites vanish with their host.
  - key: shrinking-forest
    topic: patterns
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A forest follows the species-area relationship with $Z=0.2$ and holds 600 species. If it shrinks to $1/32$ of its area, with $C$ and $Z$ unchanged, how many species are expected to remain in the long run?
    options:
      - '120'
      - '300'
      - '19'
      - '480'
    answer: 'B'
    solution: |-
      From $S=CA^Z$, the fraction remaining is $(1/32)^{0.2}=1/2$. So 300 species remain. Assuming that richness is proportional to area gives about 19.
  - key: compare-two-surveys
    topic: patterns
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Two groups of animals each follow $S=CA^Z$. The table gives their species counts.

      | Area in square km | Group P | Group Q |
      | --- | --- | --- |
      | 100 | 80 | 5 |
      | 3200 | 160 | 40 |

      If the relationships continue to hold, what is $Z$ for group Q, and at what area are the two groups equally rich?
    options:
      - '0.25 and 102,400 square km'
      - '0.25 and 12,800 square km'
      - '0.6 and 12,800 square km'
      - '0.6 and 102,400 square km'
    answer: 'D'
    solution: |-
      The area rises by a factor of $32=2^5$. Group Q rises by $8=2^3$, so its $Z$ is $3/5=0.6$.

      Another 32-fold rise, to 102,400 square km, doubles P to 320 and multiplies Q by eight to 320. Dividing 8 by 32 without taking logarithms gives the wrong slope 0.25.

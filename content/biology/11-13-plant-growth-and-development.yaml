name: Plant Growth and Development
class: 11
examUnits: [Plant physiology]
streams: [NEET, MHTCET]
topics:
  - key: growth-and-differentiation
    name: Growth and differentiation
    remedy: |-
      Students confuse absolute with relative growth, and dedifferentiation with redifferentiation. For relative growth always divide the increase by the initial size. A mature cell that starts dividing has dedifferentiated; its products redifferentiate when they mature and stop dividing.
  - key: growth-regulators
    name: Plant growth regulators
    remedy: |-
      The uses of the five regulators blur together when learnt as long lists. Fix one signature effect for each, then learn the opposing pairs: auxin against cytokinin for lateral buds, and gibberellin against abscisic acid for germination.
note: |-
  ### Growth

  Meristems keep plant growth open. Cells pass through division, elongation and maturation. In **arithmetic growth** only one daughter cell keeps dividing, giving a straight line. In **geometric growth** both divide; limited resources then produce a sigmoid curve.

  Mature cells may **dedifferentiate** into a meristem, such as cork cambium, whose products **redifferentiate**. Heterophylly in buttercup shows plasticity.

  ### Growth regulators

  - **Auxins** cause apical dominance and rooting; 2,4-D kills dicot weeds.
  - **Gibberellins** cause bolting, lengthen sugarcane stems and speed up malting.
  - **Cytokinins** promote cell division and lateral shoots, and delay leaf senescence.
  - **Ethylene**, a gas, ripens fruit, promotes abscission and lengthens the internodes of deep-water rice.
  - **Abscisic acid** closes stomata and maintains seed dormancy, often opposing gibberellins.

  Most responses depend on the balance between two or more regulators rather than on one alone.
formulas:
  - key: arithmetic-growth
    name: Arithmetic growth
    expression: 'In arithmetic growth, length increases by the same amount in each unit of time.'
    note: '$L_t=L_0+rt$, where $L_0$ is the initial length and $r$ is the elongation per unit time.'
  - key: geometric-growth
    name: Geometric growth
    expression: 'In geometric growth, size increases by the same factor in each unit of time.'
    note: '$W_1=W_0e^{rt}$, where $r$ is the relative growth rate. It holds while resources are plentiful.'
  - key: relative-growth-rate
    name: Relative growth rate
    expression: 'Relative growth rate is growth per unit time divided by the initial size.'
    note: 'Absolute growth rate is simply the total growth per unit time.'
  - key: dedifferentiation
    name: Dedifferentiation
    expression: 'Dedifferentiation is the regaining of the ability to divide by mature living cells.'
    note: 'Interfascicular cambium and cork cambium form in this way.'
  - key: chemical-nature-of-regulators
    name: Chemical nature of regulators
    expression: 'IAA is an indole, kinetin an adenine derivative, abscisic acid a carotenoid derivative and gibberellin a terpene.'
    note: 'Ethylene is the gaseous regulator.'
  - key: apical-dominance
    name: Apical dominance
    expression: 'Auxin from the shoot tip suppresses lateral buds, and cytokinin releases them.'
    note: 'Removing shoot tips makes tea bushes and hedges dense.'
questions:
  - key: stomatal-closure-signal
    topic: growth-regulators
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which growth regulator causes stomata to close during water stress?
    options:
      - 'Abscisic acid'
      - 'Indole acetic acid'
      - 'Zeatin'
      - 'Gibberellic acid'
    answer: 'A'
    solution: |-
      Abscisic acid, the stress hormone, closes stomata and so reduces water loss. The other three are growth promoters.
  - key: cork-cambium-origin
    topic: growth-and-differentiation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Mature cortical cells begin to divide and form cork cambium. Some of the resulting cells then mature into cork. What are these two changes called, in order?
    options:
      - 'Differentiation and dedifferentiation'
      - 'Redifferentiation and dedifferentiation'
      - 'Redifferentiation and differentiation'
      - 'Dedifferentiation and redifferentiation'
    answer: 'D'
    solution: |-
      Regaining the ability to divide is dedifferentiation. When the products of that meristem mature and lose the ability again, they redifferentiate.
  - key: pinched-tulsi
    topic: growth-regulators
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A gardener pinches off the shoot tips of a tulsi plant, and it becomes bushy. Applying which substance to the cut tips would have prevented this?
    options:
      - 'Kinetin'
      - 'Gibberellic acid'
      - 'Indole acetic acid'
      - 'Zeatin'
    answer: 'C'
    solution: |-
      The shoot tip supplies auxin, which suppresses lateral buds. Applying the auxin IAA replaces that supply. Cytokinins such as kinetin and zeatin would encourage branching.
  - key: bananas-in-a-bag
    topic: growth-regulators
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Unripe tomatoes ripen sooner when kept in a closed bag with a ripe banana, even without touching it. Which treatment acts through the same regulator?
    options:
      - 'Spraying with ethephon'
      - 'Spraying with kinetin'
      - 'Spraying with gibberellin'
      - 'Dipping in coconut milk'
    answer: 'A'
    solution: |-
      The banana releases the gas ethylene. Ethephon is absorbed by plant tissue and slowly releases ethylene too. Gibberellins and cytokinins tend to delay senescence.
  - key: compare-two-leaves
    topic: growth-and-differentiation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In one week, leaf P grows from $8$ to $14\,\mathrm{cm^2}$ and leaf Q grows from $40$ to $52\,\mathrm{cm^2}$. Which comparison is correct?
    options:
      - 'Q has both the higher absolute rate and the higher relative rate'
      - 'Q has the higher absolute rate, and P the higher relative rate'
      - 'P has the higher absolute rate, and Q the higher relative rate'
      - 'Q has the higher absolute rate, and the relative rates are equal'
    answer: 'B'
    solution: |-
      The absolute increases are 6 and $12\,\mathrm{cm^2}$ per week, so Q leads. The relative increases are $6/8=0.75$ and $12/40=0.30$ per week, so P leads.
  - key: match-regulator-uses
    topic: growth-regulators
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each regulator with a use.

      | Regulator | Use |
      | --- | --- |
      | P. 2,4-D | 1. Faster malting |
      | Q. Gibberellin | 2. Shoots in tissue culture |
      | R. Cytokinin | 3. More female cucumber flowers |
      | S. Ethylene | 4. Weed-free lawns |
    options:
      - 'P-4, Q-3, R-2, S-1'
      - 'P-2, Q-3, R-4, S-1'
      - 'P-2, Q-1, R-4, S-3'
      - 'P-4, Q-1, R-2, S-3'
    answer: 'D'
    solution: |-
      The auxin 2,4-D kills dicot weeds without harming mature grasses. Gibberellin speeds up malting, cytokinin promotes adventitious shoots, and ethylene promotes female flowers in cucumber.
  - key: two-growth-patterns
    topic: growth-and-differentiation
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Two cultures each weigh 4 g on day 0 and 12 g on day 2. Culture P grows arithmetically and culture Q grows exponentially. By how much does Q outweigh P on day 6?
    options:
      - '16 g'
      - '72 g'
      - '80 g'
      - '108 g'
    answer: 'C'
    solution: |-
      P gains 8 g every two days and reaches $4+3\times8=28$ g. Q triples every two days and reaches $4\times3^3=108$ g. The difference is 80 g.
  - key: dwarf-mutant-rescue
    topic: growth-regulators
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A plant makes active gibberellin (GA) from precursor X through intermediate Y. Neither X nor Y is active itself. Three dwarf mutants, each with one defect, are sprayed with these compounds and grow as shown.

      | Mutant | With X | With Y | With GA |
      | --- | --- | --- | --- |
      | P | Dwarf | Dwarf | Tall |
      | Q | Dwarf | Tall | Tall |
      | R | Dwarf | Dwarf | Dwarf |

      Each mutant accumulates the last compound that it can make. Which treatment with a mutant's extract will produce a tall plant?
    options:
      - 'Extract of Q applied to R'
      - 'Extract of R applied to P'
      - 'Extract of P applied to R'
      - 'Extract of Q applied to P'
    answer: 'B'
    solution: |-
      Q cannot convert X to Y and accumulates X. P cannot convert Y to GA and accumulates Y. R makes GA but cannot respond to it, so no extract rescues R, while its own extract contains GA and rescues P. The extract of Q supplies only X, which P cannot turn into GA.

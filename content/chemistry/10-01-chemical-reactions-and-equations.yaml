name: Chemical Reactions and Equations
class: 10
examUnits: []
streams: [Foundation]
topics:
  - key: balancing
    name: Writing and balancing equations
    remedy: |-
      Students change a subscript to make the atoms match, which turns the substance into a different one. Write correct formulae first and change only the coefficients. Balance an element that appears on its own last, then recount every atom.
  - key: reaction-types
    name: Types of reactions
    remedy: |-
      The substance oxidised is often named as the oxidising agent. Track the oxygen: the reactant that gives it up is reduced and is the oxidising agent. To classify a reaction, count the reactants and products and see whether one element or a pair of ions changes partners.
note: |-
  ### Equations

  Atoms are neither created nor destroyed in a reaction, so an equation must be **balanced**. Change the coefficients, never the formulae. A gas, a precipitate, or a change in colour or temperature suggests that a reaction has occurred.

  ### Types of reactions

  - **Combination:** several reactants form one product.
  - **Decomposition:** heat, light or electricity splits one reactant.
  - **Displacement:** a more reactive element replaces a less reactive one.
  - **Double displacement:** two compounds exchange ions, often giving a precipitate.

  An **exothermic** reaction releases heat, and an **endothermic** one absorbs it.

  ### Oxidation and reduction

  **Oxidation** is the gain of oxygen or loss of hydrogen; **reduction** is the reverse. They occur together, and the oxidising agent is itself reduced. Corrosion of metals and rancidity of fats are everyday oxidations, slowed by keeping air away.
formulas:
  - key: conservation-of-mass
    name: Conservation of mass
    expression: '$$m_{\text{reactants}}=m_{\text{products}}$$'
    note: 'The total mass $m$ is unchanged when every substance, including gases, is counted.'
  - key: slaking-of-lime
    name: Slaking of lime
    expression: '$$\ce{CaO + H2O -> Ca(OH)2}$$'
    note: 'An exothermic combination reaction.'
  - key: thermal-decomposition
    name: Thermal decomposition
    expression: '$$\ce{CaCO3 -> CaO + CO2}$$'
    note: 'Strong heating turns limestone into quicklime.'
  - key: decomposition-by-light
    name: Decomposition by light
    expression: '$$\ce{2AgCl -> 2Ag + Cl2}$$'
    note: 'White silver chloride turns grey in sunlight.'
  - key: displacement
    name: Displacement
    expression: '$$\ce{Fe + CuSO4 -> FeSO4 + Cu}$$'
    note: 'Iron is more reactive than copper; the blue solution turns pale green.'
  - key: precipitation
    name: Precipitation
    expression: '$$\ce{Ba^2+ + SO4^2- -> BaSO4}$$'
    note: 'A white precipitate forms when barium chloride and sodium sulphate solutions are mixed.'
  - key: redox-reaction
    name: Redox reaction
    expression: '$$\ce{CuO + H2 -> Cu + H2O}$$'
    note: 'On heating, copper oxide is reduced and hydrogen is oxidised.'
questions:
  - key: heating-zinc-carbonate
    topic: reaction-types
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      On heating, zinc carbonate gives zinc oxide and carbon dioxide. This reaction is a
    options:
      - 'decomposition'
      - 'double displacement'
      - 'displacement'
      - 'combination'
    answer: 'A'
    solution: |-
      One reactant breaks into two simpler products, so it is a decomposition.
  - key: burning-propane
    topic: balancing
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      What are $x$, $y$ and $z$, respectively, when one molecule of $\ce{C3H8}$ burns in $x$ molecules of $\ce{O2}$ to give $y$ of $\ce{CO2}$ and $z$ of $\ce{H2O}$?
    options:
      - '10, 3, 4'
      - '5, 4, 3'
      - '7, 3, 8'
      - '5, 3, 4'
    answer: 'D'
    solution: |-
      Three carbon atoms give $y=3$ and eight hydrogen atoms give $z=4$. The products hold ten oxygen atoms, which is five molecules.
  - key: mass-of-oxygen
    topic: balancing
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      When 6 g of magnesium burns completely in oxygen, 10 g of magnesium oxide forms. What mass of oxygen combines with 15 g of magnesium?
    options:
      - '25 g'
      - '9 g'
      - '4 g'
      - '10 g'
    answer: 'D'
    solution: |-
      Mass is conserved, so 6 g of magnesium takes 4 g of oxygen. Then 15 g takes $15\times4/6=10$ g. The oxide formed weighs 25 g.
  - key: predict-displacement
    topic: reaction-types
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Zinc is more reactive than iron, and iron is more reactive than copper. In which case does a displacement occur?
    options:
      - 'Iron in zinc sulphate solution'
      - 'Copper in iron(II) sulphate solution'
      - 'Zinc in iron(II) sulphate solution'
      - 'Copper in zinc sulphate solution'
    answer: 'C'
    solution: |-
      A metal displaces only a less reactive metal from its salt. Zinc therefore displaces iron; in each other case the added metal is the less reactive one.
  - key: furnace-reaction
    topic: reaction-types
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      In a furnace, $\ce{Fe2O3}$ reacts with $\ce{CO}$ to give iron and $\ce{CO2}$. In this reaction, carbon monoxide is
    options:
      - 'oxidised, and is the oxidising agent'
      - 'reduced, and is the reducing agent'
      - 'oxidised, and is the reducing agent'
      - 'reduced, and is the oxidising agent'
    answer: 'C'
    solution: |-
      Carbon monoxide gains oxygen, so it is oxidised. It takes that oxygen from the iron oxide and so acts as the reducing agent.

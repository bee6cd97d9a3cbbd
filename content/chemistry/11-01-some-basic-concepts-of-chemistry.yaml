name: Some Basic Concepts of Chemistry
class: 11
examUnits: [Some basic concepts in chemistry]
streams: [JEE, NEET, MHTCET]
topics:
  - key: mole-concept
    name: Mole concept and formulae
    remedy: |-
      Students often count molecules when the question asks for atoms, or stop at the empirical formula. Convert every quantity to moles first, then multiply by the number of the required particles in one formula unit. Check a final formula against the molar mass.
  - key: stoichiometry
    name: Stoichiometry and concentration
    remedy: |-
      The reactant with the smaller mass is not always the limiting one. Balance the equation, divide each amount in moles by its coefficient and work from the smallest result. For concentration, write down whether the denominator is litres of solution or kilograms of solvent.
note: |-
  ### The mole

  One mole contains $6.022\times10^{23}$ entities. Moles connect mass, number of particles and gas volume, so convert to moles before anything else. An ideal gas at 273.15 K occupies 22.7 L per mole at 1 bar and 22.4 L at 1 atm.

  ### Finding a formula

  - Divide each mass percentage by the atomic mass.
  - Reduce to the simplest whole-number ratio: this is the **empirical formula**. Multiply a ratio such as 1.5 by two; never round it.
  - Scale up to the molar mass for the **molecular formula**.

  ### Reactions

  Coefficients give mole ratios, not mass ratios. The **limiting reagent** has the smallest value of moles divided by coefficient, and it alone fixes the yield. Apply purity to the reactant and percentage yield to the product.

  ### Concentration

  **Molarity** uses the volume of solution and changes with temperature. **Molality**, mole fraction and mass percentage depend only on masses and do not. Dilution leaves the moles of solute unchanged.
formulas:
  - key: amount-of-substance
    name: Amount of substance
    expression: '$$n = \frac{m}{M} = \frac{N}{N_A}$$'
    note: '$m$ is mass, $M$ molar mass, $N$ the number of entities and $N_A = 6.022\times10^{23}\,\mathrm{mol^{-1}}$.'
  - key: mass-percentage-of-an-element
    name: Mass percentage of an element
    expression: '$$\%\,\text{X} = \frac{x\,A}{M}\times100$$'
    note: 'One formula unit of molar mass $M$ has $x$ atoms of X, of atomic mass $A$.'
  - key: molecular-formula-multiplier
    name: Molecular formula multiplier
    expression: '$$n = \frac{M}{M_{\text{empirical}}}$$'
    note: 'The molecular formula is $n$ times the empirical formula. For a gas, $M$ is twice the vapour density.'
  - key: molarity
    name: Molarity
    expression: '$$C = \frac{n_{\text{solute}}}{V}$$'
    note: '$V$ is the volume of the solution in litres, so molarity changes with temperature.'
  - key: molality-from-molarity
    name: Molality from molarity
    expression: '$$m = \frac{1000\,C}{1000\,d - CM}$$'
    note: '$C$ is molarity, $d$ the density of the solution in g/mL and $M$ the molar mass of the solute in g/mol.'
  - key: mole-fraction
    name: Mole fraction
    expression: '$$x_A = \frac{n_A}{n_A + n_B}$$'
    note: 'For a mixture of A and B with amounts $n_A$ and $n_B$; the mole fractions add up to 1.'
  - key: dilution
    name: Dilution
    expression: '$$C_1V_1 = C_2V_2$$'
    note: '$C$ is molarity and $V$ volume, before and after adding solvent. For a reaction, use the mole ratio as well.'
questions:
  - key: oxygen-atoms-in-sulphate
    topic: mole-concept
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      How many moles of oxygen atoms are present in 0.15 mol of $\ce{Al2(SO4)3}$?
    options:
      - '1.05'
      - '1.80'
      - '0.60'
      - '0.90'
    answer: 'B'
    solution: |-
      One formula unit has $3\times4 = 12$ oxygen atoms, so there are $0.15\times12 = 1.80$ mol. Counting only one sulphate group gives 0.60.
  - key: sample-with-most-atoms
    topic: mole-concept
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which sample contains the greatest number of atoms? (H = 1, He = 4, C = 12, N = 14, O = 16)
    options:
      - '8 g of $\ce{He}$'
      - '28 g of $\ce{N2}$'
      - '22 g of $\ce{CO2}$'
      - '8 g of $\ce{CH4}$'
    answer: 'D'
    solution: |-
      Moles of atoms: methane $0.5\times5 = 2.5$, helium $2\times1 = 2$, carbon dioxide $0.5\times3 = 1.5$ and nitrogen $1\times2 = 2$. Helium has the most moles of gas, but methane has the most atoms.
  - key: hydrocarbon-formula
    topic: mole-concept
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A hydrocarbon contains 88.9% carbon by mass and has a vapour density of 27. What is its molecular formula? (H = 1, C = 12)
    options:
      - '$\ce{C4H8}$'
      - '$\ce{C2H3}$'
      - '$\ce{C3H4}$'
      - '$\ce{C4H6}$'
    answer: 'D'
    solution: |-
      C : H $= 88.9/12 : 11.1/1 = 2 : 3$, so the empirical formula is $\ce{C2H3}$, of mass 27. The molar mass is $2\times27 = 54$, giving $\ce{C4H6}$. Vapour density is half the molar mass, not equal to it.
  - key: mixed-chloride-solutions
    topic: stoichiometry
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      200 mL of 0.30 M $\ce{NaCl}$ is mixed with 300 mL of 0.20 M $\ce{CaCl2}$. If the volumes add, what is the concentration of chloride ions?
    options:
      - '0.36 M'
      - '0.70 M'
      - '0.50 M'
      - '0.24 M'
    answer: 'A'
    solution: |-
      Chloride $= 200\times0.30 + 2\times300\times0.20 = 180$ mmol in 500 mL, or 0.36 M. Forgetting that $\ce{CaCl2}$ gives two chloride ions leads to 0.24 M.
  - key: aluminium-and-chlorine
    topic: stoichiometry
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      8.1 g of aluminium is heated with 21.3 g of chlorine until one of them is used up. Find the mass of $\ce{AlCl3}$ formed, in grams, to one decimal place. (Al = 27, Cl = 35.5)
    answer: '26.7'
    solution: |-
      The reaction is $\ce{2Al + 3Cl2 -> 2AlCl3}$, with 0.30 mol of each reactant. Since $0.30/3 < 0.30/2$, chlorine is limiting. It gives 0.20 mol of $\ce{AlCl3}$, or $0.20\times133.5 = 26.7$ g.
  - key: molality-from-density
    topic: stoichiometry
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A 2.5 M solution of a solute of molar mass $120\,\mathrm{g\,mol^{-1}}$ has a density of $1.10\,\mathrm{g\,mL^{-1}}$. What is its molality?
    options:
      - '$3.57\,\mathrm{mol\,kg^{-1}}$'
      - '$2.75\,\mathrm{mol\,kg^{-1}}$'
      - '$3.13\,\mathrm{mol\,kg^{-1}}$'
      - '$2.27\,\mathrm{mol\,kg^{-1}}$'
    answer: 'C'
    solution: |-
      One litre weighs 1100 g and holds $2.5\times120 = 300$ g of solute, leaving 800 g of solvent. Molality $= 2.5/0.800 \approx 3.13\,\mathrm{mol\,kg^{-1}}$. Dividing by the mass of the whole solution gives 2.27.
  - key: heating-mixed-carbonates
    topic: stoichiometry
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A 14.2 g mixture of $\ce{CaCO3}$ and $\ce{MgCO3}$ is heated until both have decomposed completely to their oxides. The residue weighs 7.6 g. What is the mass percentage of $\ce{CaCO3}$ in the mixture? (C = 12, O = 16, Mg = 24, Ca = 40)
    options:
      - '70.4%'
      - '29.6%'
      - '66.7%'
      - '73.7%'
    answer: 'A'
    solution: |-
      The loss of 6.6 g is 0.15 mol of $\ce{CO2}$. With $x$ mol of $\ce{CaCO3}$, $100x + 84(0.15 - x) = 14.2$, so $x = 0.10$. The mass percentage is $10/14.2\times100 = 70.4$. The value 66.7% is the mole percentage.
  - key: gas-volumes-after-combustion
    topic: mole-concept
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      20 mL of a gaseous compound of carbon, hydrogen and nitrogen is burnt completely in 100 mL of oxygen, forming $\ce{CO2}$, $\ce{N2}$ and water. After the water has condensed, 75 mL of gas remains. Aqueous $\ce{KOH}$ reduces this to 35 mL, and alkaline pyrogallol then reduces it to 10 mL. All volumes are at the same temperature and pressure. What is the compound?
    options:
      - '$\ce{C2H5N}$'
      - '$\ce{C2H7N}$'
      - '$\ce{C2H8N2}$'
      - '$\ce{C2H3N}$'
    answer: 'B'
    solution: |-
      $\ce{KOH}$ absorbs 40 mL of $\ce{CO2}$ and pyrogallol 25 mL of unused $\ce{O2}$, leaving 10 mL of $\ce{N2}$.

      For $\mathrm{C}_x\mathrm{H}_y\mathrm{N}_z$, $20x = 40$ and $20z/2 = 10$, so $x = 2$ and $z = 1$. The oxygen used is $75 = 20(x + y/4)$, so $y = 7$.
  - key: two-oxides-of-sulphur
    topic: mole-concept
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      In two oxides of sulphur, 1.0 g of sulphur is combined with 1.0 g and with 1.5 g of oxygen. Which law do these figures illustrate?
    options:
      - 'Law of combining gas volumes'
      - 'Law of conservation of mass'
      - 'Law of multiple proportions'
      - 'Law of definite proportions'
    answer: 'C'
    solution: |-
      The masses of oxygen that combine with a fixed mass of sulphur are in the small whole-number ratio 2 : 3. This is the law of multiple proportions. Definite proportions concerns different samples of one compound.
  - key: warming-a-solution
    topic: stoichiometry
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      A sugar solution in a closed flask is warmed from 290 K to 320 K with no loss of water. Which measure of its concentration changes?
    options:
      - 'Mass percentage'
      - 'Molality'
      - 'Mole fraction'
      - 'Molarity'
    answer: 'D'
    solution: |-
      The solution expands on warming, so the moles per litre of solution fall. The other three measures depend only on masses.
  - key: density-significant-figures
    topic: mole-concept
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      A liquid sample has a mass of 12.46 g and a volume of 8.0 mL. What is its density in g/mL, to the correct number of significant figures?
    options:
      - '1.5'
      - '1.6'
      - '1.56'
      - '1.558'
    answer: 'B'
    solution: |-
      $12.46/8.0 = 1.5575$. A quotient keeps as many significant figures as the least precise value. The volume has two, so the density is 1.6 g/mL.
  - key: average-atomic-mass
    topic: mole-concept
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      An element has two isotopes, of masses 69.0 u and 71.0 u. The lighter one makes up 60% of its atoms. What is the average atomic mass?
    options:
      - '69.8 u'
      - '70.0 u'
      - '69.6 u'
      - '70.2 u'
    answer: 'A'
    solution: |-
      The weighted mean is $0.60\times69.0 + 0.40\times71.0 = 69.8$ u. It must lie nearer the more abundant isotope.

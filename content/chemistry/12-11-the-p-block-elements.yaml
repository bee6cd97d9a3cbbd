name: The p-Block Elements
class: 12
examUnits: [p-Block elements]
streams: [JEE, NEET, MHTCET]
topics:
  - key: groups-13-14
    name: Groups 13 and 14
    remedy: |-
      Students assume that the group oxidation state is always the stable one. Down these groups the state two lower becomes more stable, so thallium(III) and lead(IV) are oxidants. Remember also that boron and carbon cannot exceed a covalence of four.
  - key: groups-15-16
    name: Groups 15 and 16
    remedy: |-
      One trend is often applied to every property of the hydrides. Use bond strength for acidity and reducing power, and intermolecular forces for boiling point. Draw an oxoacid before stating its basicity, because only hydrogens on oxygen ionise.
  - key: groups-17-18
    name: Groups 17 and 18
    remedy: |-
      Students put fluorine first in every order. It leads in electronegativity and oxidising power, but chlorine has the greater bond enthalpy and the more negative electron gain enthalpy. $\ce{HF}$ is the weakest of the hydrogen halide acids because its bond is the strongest.
note: |-
  ### General trends

  The first member of each group is small, has a maximum covalence of four and forms the strongest $p\pi$-$p\pi$ bonds. Down groups 13 to 15 the **inert pair effect** favours the lower oxidation state: Tl(I), Pb(II) and Bi(III). Oxides become more basic down a group and more acidic as the oxidation state rises.

  ### Group by group

  - **13:** gallium is slightly smaller than aluminium because $3d$ electrons shield poorly. The trihalides are Lewis acids.
  - **14:** catenation falls sharply after carbon. $\ce{SiCl4}$ hydrolyses but $\ce{CCl4}$ does not.
  - **15:** from $\ce{NH3}$ to $\ce{BiH3}$, basicity and stability fall while reducing power rises.
  - **16:** hydride acidity rises down the group. Hydrogen bonding gives water its high boiling point.
  - **17:** oxidising power falls from fluorine to iodine. Lone-pair repulsion makes the F-F bond unusually weak.
  - **18:** xenon, with its fairly low ionisation enthalpy, forms fluorides and oxides.
formulas:
  - key: valence-configuration
    name: Valence configuration
    expression: '$$ns^2\,np^{1\text{-}6}$$'
    note: 'For groups 13 to 18 in period $n$. Helium is $1s^2$.'
  - key: inert-pair-effect
    name: Inert pair effect
    expression: '$$\ce{Ge^2+} < \ce{Sn^2+} < \ce{Pb^2+}$$'
    note: 'Stability of the lower oxidation state rises down the group as the $ns^2$ pair takes less part in bonding.'
  - key: lewis-acidity-of-boron-halides
    name: Lewis acidity of boron halides
    expression: '$$\ce{BF3} < \ce{BCl3} < \ce{BBr3} < \ce{BI3}$$'
    note: 'Back donation into the empty orbital of boron is strongest from fluorine.'
  - key: basicity-of-group-15-hydrides
    name: Basicity of group 15 hydrides
    expression: '$$\ce{NH3} > \ce{PH3} > \ce{AsH3} > \ce{SbH3}$$'
    note: 'Bond angle and thermal stability fall in the same order.'
  - key: acidity-of-hydrogen-halides
    name: Acidity of hydrogen halides
    expression: '$$\ce{HF} < \ce{HCl} < \ce{HBr} < \ce{HI}$$'
    note: 'In water, acid strength rises as the bond to hydrogen weakens.'
  - key: halogen-bond-enthalpies
    name: Halogen bond enthalpies
    expression: '$$\ce{Cl2} > \ce{Br2} > \ce{F2} > \ce{I2}$$'
    note: 'Fluorine is out of order because lone pairs on its small atoms repel strongly.'
questions:
  - key: strongest-halogen-bond
    topic: groups-17-18
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which halogen molecule has the highest bond dissociation enthalpy?
    options:
      - '$\ce{Br2}$'
      - '$\ce{F2}$'
      - '$\ce{I2}$'
      - '$\ce{Cl2}$'
    answer: 'D'
    solution: |-
      Bonds weaken from chlorine to iodine as the atoms grow. The F-F bond is weaker than expected because the lone pairs on its small atoms repel.
  - key: oxidising-dioxide
    topic: groups-13-14
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which dioxide is the strongest oxidising agent?
    options:
      - '$\ce{SiO2}$'
      - '$\ce{SnO2}$'
      - '$\ce{GeO2}$'
      - '$\ce{PbO2}$'
    answer: 'D'
    solution: |-
      The inert pair effect makes +2 the stable state of lead, so lead(IV) readily takes two electrons. The lighter elements are stable at +4.
  - key: group-sixteen-hydride-trend
    topic: groups-15-16
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which property increases steadily along $\ce{H2O}$, $\ce{H2S}$, $\ce{H2Se}$, $\ce{H2Te}$?
    options:
      - 'Thermal stability'
      - 'Acid strength'
      - 'Boiling point'
      - 'Bond angle'
    answer: 'B'
    solution: |-
      The bond to hydrogen weakens down the group, so a proton is lost more easily. Stability and bond angle fall, and the boiling point drops after water before rising again.
  - key: fluoride-ions-accepted
    topic: groups-13-14
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the greatest number of fluoride ions that one molecule of $\ce{BF3}$ and one of $\ce{SiF4}$ can accept, respectively?
    options:
      - 'Three and two'
      - 'One and none'
      - 'One and two'
      - 'Three and none'
    answer: 'C'
    solution: |-
      Boron has only four valence orbitals, so it stops at $\ce{[BF4]-}$. The larger silicon atom can reach a covalence of six, in $\ce{[SiF6]^2-}$, even though $\ce{SiF4}$ already has an octet.
  - key: neutralise-phosphorus-acids
    topic: groups-15-16
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A solution contains 3 mmol of $\ce{H3PO2}$, 2 mmol of $\ce{H3PO3}$ and 1 mmol of $\ce{H3PO4}$. How many millimoles of $\ce{NaOH}$ are needed, by the balanced equations, to convert all three into their normal salts?
    answer: '10'
    solution: |-
      Only hydrogens on oxygen are acidic, so the acids are monobasic, dibasic and tribasic respectively. They need $3+4+3 = 10$ mmol. Counting every hydrogen gives 18.
  - key: halogen-and-xenon-statements
    topic: groups-17-18
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Consider these statements.

      I. Bromine liberates iodine from aqueous $\ce{KI}$.

      II. $\ce{HClO}$ is a stronger acid than $\ce{HClO3}$.

      III. Hydrolysis of $\ce{ICl}$ gives $\ce{HOI}$ and $\ce{HCl}$.

      IV. Complete hydrolysis of $\ce{XeF6}$ is a redox reaction.

      Which are correct?
    options:
      - 'I and III only'
      - 'I and IV only'
      - 'II and III only'
      - 'I, III and IV only'
    answer: 'A'
    solution: |-
      Bromine is a stronger oxidant than iodine. In $\ce{ICl}$ iodine is the positive partner and becomes $\ce{HOI}$. Extra oxygen atoms stabilise the anion, so $\ce{HClO3}$ is the stronger acid. $\ce{XeF6}$ gives $\ce{XeO3}$, with xenon still at +6.
  - key: irregular-orders
    topic: groups-13-14
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      Which orders are correct? Select all that apply.
    options:
      - 'Lewis acidity: $\ce{BF3}$ < $\ce{BCl3}$ < $\ce{BBr3}$'
      - 'Melting point: Tl < In < Ga < Al < B'
      - 'First ionisation enthalpy: In < Al < Tl < B'
      - 'Atomic radius: B < Ga < Al < In'
    answer: 'A, C, D'
    solution: |-
      Poor shielding by $3d$ electrons makes gallium smaller than aluminium. Poor shielding by $4f$ and $5d$ electrons lifts the ionisation enthalpy of thallium (589 kJ/mol) above aluminium (577) and indium (558). Back bonding is strongest in $\ce{BF3}$, the weakest acid. Gallium, at 303 K, has the lowest melting point in the group.
  - key: halogen-energy-cycle
    topic: groups-17-18
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The table gives enthalpies in kJ/mol.

      | Step | F | Cl |
      | --- | --- | --- |
      | Dissociation of $\ce{X2}$ | 158 | 242 |
      | Electron gain by X | $-333$ | $-349$ |
      | Hydration of $\ce{X-}$ | $-515$ | $-381$ |

      What is $\Delta H$ when one mole of $\ce{F2}$ gas displaces chlorine gas from aqueous chloride, and which step contributes most to it?
    options:
      - '$-320$ kJ; electron gain'
      - '$-404$ kJ; dissociation'
      - '$-320$ kJ; hydration'
      - '$-160$ kJ; hydration'
    answer: 'C'
    solution: |-
      Turning $\ce{F2}$ into two aqueous ions gives $158-666-1030 = -1538$ kJ; for $\ce{Cl2}$ it gives $242-698-762 = -1218$ kJ. The difference is $-320$ kJ. Hydration contributes $-268$, dissociation $-84$ and electron gain $+32$ kJ.

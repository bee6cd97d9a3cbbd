name: Classification of Elements and Periodicity
class: 11
examUnits: [Classification of elements and periodicity in properties]
streams: [JEE, NEET, MHTCET]
topics:
  - key: periodic-table
    name: Position and chemical character
    remedy: |-
      Students read the group from the last subshell alone. For the $p$-block add 10 to all the valence electrons, and for the $d$-block add the $ns$ and $(n-1)d$ electrons. Locate the element first, then predict its valence and the nature of its oxide.
  - key: periodic-trends
    name: Trends in size and enthalpies
    remedy: |-
      Applying a smooth trend without its exceptions loses most marks here. Check for filled $s$ and half-filled $p$ subshells when ordering ionisation enthalpies, and use the configuration of the cation for the second one. Chlorine, not fluorine, has the most negative electron gain enthalpy.
note: |-
  ### Position

  Properties are periodic functions of **atomic number**. The period is the highest occupied $n$, and the block is the subshell being filled.

  ### Size

  Radius falls across a period and rises down a group. A cation is smaller, and an anion larger, than its atom. Among **isoelectronic** species, more protons mean a smaller radius.

  ### Enthalpies

  - Ionisation enthalpy rises across a period, but Be > B and N > O, and likewise Mg > Al and P > S.
  - A large jump in successive ionisation enthalpies shows that the valence shell has been emptied.
  - Electron gain enthalpy is more negative for Cl than F, and for S than O, because the compact second shell repels the added electron.
  - Adding a second electron to a gaseous anion always absorbs energy.

  ### Chemical character

  Electronegativity is highest for fluorine. Oxides change from basic through amphoteric to acidic across a period. Li and Mg, and Be and Al, show **diagonal relationships**.
formulas:
  - key: moseleys-law
    name: Moseley's law
    expression: '$$\sqrt\nu = a(Z - b)$$'
    note: '$\nu$ is the frequency of a characteristic X-ray line and $Z$ the atomic number; $a$ and $b$ are constants for that line.'
  - key: effective-nuclear-charge
    name: Effective nuclear charge
    expression: '$$Z_{\text{eff}} = Z - \sigma$$'
    note: '$\sigma$ is the screening constant. Within a shell, screening power falls in the order $s > p > d > f$.'
  - key: first-ionisation
    name: First ionisation
    expression: '$$\ce{X(g) -> X+(g) + e-}$$'
    note: 'Its enthalpy change, for an isolated ground-state atom, is the first ionisation enthalpy. It is always positive.'
  - key: electron-gain
    name: Electron gain
    expression: '$$\ce{X(g) + e- -> X-(g)}$$'
    note: 'Its enthalpy change is the electron gain enthalpy: most negative for chlorine and positive for noble gases.'
  - key: group-of-a-p-block-element
    name: Group of a p-block element
    expression: '$$\text{group} = 10 + n_s + n_p$$'
    note: '$n_s$ and $n_p$ are the numbers of $s$ and $p$ electrons in the valence shell.'
  - key: isoelectronic-radii
    name: Isoelectronic radii
    expression: '$$\ce{O^2-} > \ce{F-} > \ce{Na+} > \ce{Mg^2+}$$'
    note: 'With the same number of electrons, radius falls as nuclear charge rises.'
questions:
  - key: locate-from-configuration
    topic: periodic-table
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An element has the configuration $[\mathrm{Kr}]\,4d^{10}\,5s^2\,5p^3$. Where is it in the periodic table?
    options:
      - 'Period 5, group 13'
      - 'Period 4, group 15'
      - 'Period 5, group 15'
      - 'Period 5, group 5'
    answer: 'C'
    solution: |-
      The highest shell is $n = 5$. For a $p$-block element the group is $10 + 2 + 3 = 15$.
  - key: argon-like-ions
    topic: periodic-trends
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which is the correct order of ionic radius?
    options:
      - '$\ce{S^2-}$ > $\ce{Cl-}$ > $\ce{K+}$ > $\ce{Sc^3+}$'
      - '$\ce{Cl-}$ > $\ce{S^2-}$ > $\ce{K+}$ > $\ce{Sc^3+}$'
      - '$\ce{Sc^3+}$ > $\ce{K+}$ > $\ce{Cl-}$ > $\ce{S^2-}$'
      - '$\ce{K+}$ > $\ce{Sc^3+}$ > $\ce{S^2-}$ > $\ce{Cl-}$'
    answer: 'A'
    solution: |-
      All four have 18 electrons, so the radius falls as the nuclear charge rises: S (16), Cl (17), K (19), Sc (21). The order of the neutral atoms does not carry over to their ions.
  - key: oxide-character
    topic: periodic-table
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which list gives a basic, an amphoteric, a neutral and an acidic oxide, in that order?
    options:
      - '$\ce{K2O}$, $\ce{CaO}$, $\ce{NO}$, $\ce{Cl2O7}$'
      - '$\ce{BaO}$, $\ce{BeO}$, $\ce{N2O}$, $\ce{SO3}$'
      - '$\ce{BeO}$, $\ce{BaO}$, $\ce{CO}$, $\ce{SO3}$'
      - '$\ce{BaO}$, $\ce{Al2O3}$, $\ce{CO2}$, $\ce{NO}$'
    answer: 'B'
    solution: |-
      $\ce{BaO}$ is basic, $\ce{BeO}$ dissolves in both acids and alkalis, $\ce{N2O}$ is neutral and $\ce{SO3}$ is acidic. $\ce{CaO}$ and $\ce{BaO}$ are not amphoteric, and $\ce{CO2}$ is acidic, not neutral.
  - key: oxygen-and-sulphur-electron-gain
    topic: periodic-trends
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      **Assertion:** The electron gain enthalpy of sulphur is more negative than that of oxygen.

      **Reason:** Sulphur is more electronegative than oxygen.
    options:
      - 'The assertion is true, but the reason is false'
      - 'Both are true, and the reason explains the assertion'
      - 'The assertion is false, but the reason is true'
      - 'Both are true, but the reason does not explain the assertion'
    answer: 'A'
    solution: |-
      An electron added to the compact $2p$ subshell of oxygen is repelled more than one added to the $3p$ subshell of sulphur, so sulphur releases more energy. Oxygen is still the more electronegative element.
  - key: successive-ionisation-group
    topic: periodic-table
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The first six ionisation enthalpies of a third-period element are 786, 1577, 3232, 4356, 16091 and 19805 kJ/mol. What is its atomic number?
    answer: '14'
    solution: |-
      The large jump comes after the fourth electron, so there are four valence electrons. The third-period element of group 14 is silicon, with $Z = 14$.
  - key: first-ionisation-pairs
    topic: periodic-trends
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      In which pairs does the first element have the higher first ionisation enthalpy? Select all that apply.
    options:
      - 'K and Ca'
      - 'Mg and Al'
      - 'P and S'
      - 'O and N'
    answer: 'B, C'
    solution: |-
      Magnesium loses a penetrating $3s$ electron while aluminium loses a $3p$ one, so Mg > Al. Half-filled $p$ subshells make P > S and N > O. Calcium has a greater nuclear charge than potassium, so Ca > K.
  - key: second-ionisation-order
    topic: periodic-trends
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which is the correct order of **second** ionisation enthalpy?
    options:
      - 'Si > Mg > Al > Na'
      - 'Na > Si > Al > Mg'
      - 'Na > Mg > Si > Al'
      - 'Na > Al > Si > Mg'
    answer: 'D'
    solution: |-
      Compare the singly charged ions: $\ce{Na+}$ is $2p^6$, $\ce{Mg+}$ $3s^1$, $\ce{Al+}$ $3s^2$ and $\ce{Si+}$ $3s^23p^1$. Breaking the neon core is by far the hardest. The filled $3s$ subshell puts aluminium (1817 kJ/mol) above silicon (1577), and magnesium (1451) is lowest.
  - key: electron-transfer-in-gas
    topic: periodic-trends
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The first two ionisation enthalpies of magnesium are 740 and 1450 kJ/mol, and the electron gain enthalpy of chlorine is $-350$ kJ/mol. All the atoms in 2.4 g of magnesium vapour are converted into a mixture of $\ce{Mg+}$ and $\ce{Mg^2+}$, and every electron released is captured by a gaseous chlorine atom. The ions stay far apart, and the net enthalpy change is $+72$ kJ. What percentage of the magnesium becomes $\ce{Mg^2+}$? (Mg = 24)
    options:
      - '23%'
      - '70%'
      - '45%'
      - '30%'
    answer: 'D'
    solution: |-
      Moving the first electron from all 0.10 mol takes $0.10(740-350) = 39$ kJ. The other 33 kJ moves second electrons at $1450-350 = 1100$ kJ/mol, giving 0.030 mol of $\ce{Mg^2+}$, or 30%. Ignoring the capture of the second electron gives 23%.

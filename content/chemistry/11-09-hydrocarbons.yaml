name: Hydrocarbons
class: 11
examUnits: [Hydrocarbons]
streams: [JEE, NEET, MHTCET]
topics:
  - key: aliphatic
    name: Alkanes, alkenes and alkynes
    remedy: |-
      Students apply Markovnikov's rule without drawing the carbocation, and so miss hydride and methyl shifts. Draw the intermediate and ask whether one shift makes it more stable. Peroxides reverse the direction of addition for $\ce{HBr}$ only.
  - key: aromatic
    name: Aromatic hydrocarbons
    remedy: |-
      The group already on the ring decides the position of attack, not the incoming one. Classify that group before each step, and remember that Friedel-Crafts reactions fail on strongly deactivated rings. For aromaticity, check that the ring is planar and fully conjugated before counting electrons.
note: |-
  ### Alkanes

  Halogenation is a radical chain reaction, and hydrogens react in the order tertiary > secondary > primary. The Wurtz reaction joins two alkyl groups; soda-lime decarboxylation removes one carbon. Staggered ethane is more stable than eclipsed.

  ### Alkenes

  $\ce{HX}$ adds through the more stable carbocation, which may rearrange. With peroxide, $\ce{HBr}$ adds the other way. To identify an alkene from **ozonolysis**, join the two carbonyl carbons with a double bond.

  ### Alkynes

  - Lindlar's catalyst gives the *cis* alkene; sodium in liquid ammonia gives the *trans* alkene.
  - Terminal alkynes are weakly acidic and react with $\ce{NaNH2}$.
  - Hydration with $\ce{Hg^2+}$ gives a ketone, except that ethyne gives ethanal.

  ### Arenes

  An aromatic ring is planar and fully conjugated, with $4n+2$ pi electrons. Alkyl, $\ce{OH}$ and $\ce{NH2}$ groups activate it and direct ortho and para. $\ce{NO2}$ and $\ce{COOH}$ deactivate it and direct meta. **Halogens deactivate but direct ortho and para.**
formulas:
  - key: wurtz-reaction
    name: Wurtz reaction
    expression: '$$\ce{2RX + 2Na -> R-R + 2NaX}$$'
    note: 'In dry ether. Best for symmetrical alkanes, since two different halides give a mixture.'
  - key: decarboxylation
    name: Decarboxylation
    expression: '$$\ce{RCOONa ->[NaOH, CaO][\Delta] RH}$$'
    note: 'The alkane has one carbon fewer than the salt.'
  - key: markovnikov-addition
    name: Markovnikov addition
    expression: '$$\ce{RCH=CH2 ->[HX] RCHXCH3}$$'
    note: 'The proton adds to give the more stable carbocation; X is Cl, Br or I.'
  - key: peroxide-effect
    name: Peroxide effect
    expression: '$$\ce{RCH=CH2 ->[HBr] RCH2CH2Br}$$'
    note: 'Only with a peroxide present, through the more stable radical. It fails with $\ce{HCl}$ and $\ce{HI}$.'
  - key: hydration-of-an-alkyne
    name: Hydration of an alkyne
    expression: '$$\ce{RC#CH ->[H2O] RCOCH3}$$'
    note: 'With $\ce{HgSO4}$ and dilute $\ce{H2SO4}$ at 333 K; the enol formed first tautomerises.'
  - key: huckels-rule
    name: Huckel's rule
    expression: '$$N_\pi = 4n+2$$'
    note: '$N_\pi$ counts pi electrons in a planar, fully conjugated aromatic ring, and $n = 0, 1, 2, \ldots$'
questions:
  - key: nitration-electrophile
    topic: aromatic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which species attacks the ring when toluene is treated with concentrated nitric and sulphuric acids?
    options:
      - '$\ce{NO2-}$'
      - '$\ce{NO3-}$'
      - '$\ce{NO2+}$'
      - '$\ce{NO+}$'
    answer: 'C'
    solution: |-
      Sulphuric acid protonates nitric acid, which loses water to give the electrophilic nitronium ion, $\ce{NO2+}$.
  - key: hexyne-reduction
    topic: aliphatic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which reagent converts hex-3-yne mainly into the *trans* isomer of hex-3-ene?
    options:
      - 'Sodium in liquid ammonia'
      - 'Hydrogen over Lindlar''s catalyst'
      - 'Sodamide in liquid ammonia'
      - 'Excess hydrogen over nickel'
    answer: 'A'
    solution: |-
      Sodium in liquid ammonia adds the hydrogens on opposite sides. Lindlar's catalyst gives the *cis* alkene and nickel gives hexane. Sodamide is a base, not a reducing agent.
  - key: alkene-from-ozonolysis
    topic: aliphatic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An alkene treated with ozone and then zinc and water gives butanone and ethanal. What is the alkene?
    options:
      - '3-Methylpent-2-ene'
      - '2-Ethylbut-1-ene'
      - '2-Methylpent-2-ene'
      - '4-Methylpent-2-ene'
    answer: 'A'
    solution: |-
      Joining the carbonyl carbons gives $\ce{CH3CH=C(CH3)CH2CH3}$, which is 3-methylpent-2-ene. 2-Methylpent-2-ene would give propanone and propanal.
  - key: identify-aromatic-ring
    topic: aromatic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which species is aromatic?
    options:
      - 'Cycloheptatriene'
      - 'Cyclopentadienyl cation'
      - 'Cyclooctatetraene'
      - 'Cyclopropenyl cation'
    answer: 'D'
    solution: |-
      The cyclopropenyl cation is planar and fully conjugated, with two pi electrons ($n = 0$). The cyclopentadienyl cation has four and cyclooctatetraene eight. Cycloheptatriene has six, but an $sp^3$ carbon breaks the conjugation.
  - key: hydrogen-chloride-with-peroxide
    topic: aliphatic
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      2-Methylbut-1-ene reacts separately with $\ce{HCl}$ and with $\ce{HBr}$, each in the presence of a peroxide. On which carbon of the 2-methylbutane chain is the halogen in each major product?
    options:
      - 'Cl on C-1; Br on C-2'
      - 'Cl on C-1; Br on C-1'
      - 'Cl on C-2; Br on C-2'
      - 'Cl on C-2; Br on C-1'
    answer: 'D'
    solution: |-
      The H-Cl bond is too strong for the radical chain, so $\ce{HCl}$ adds through the tertiary cation and puts Cl on C-2. A bromine atom adds to C-1 to give the tertiary radical.
  - key: chlorination-share
    topic: aliphatic
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      In a photochemical chlorination, each tertiary hydrogen reacts five times as fast as each primary hydrogen. What percentage of the monochloro product of 2,3-dimethylbutane is the tertiary chloride? Answer to the nearest integer.
    answer: '45'
    solution: |-
      There are 12 primary and 2 tertiary hydrogens, with weights $12\times1$ and $2\times5$. The tertiary share is $10/22$, or 45%.
  - key: order-of-ring-substitution
    topic: aromatic
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Toluene is to be converted into a benzoic acid with $\ce{NO2}$ on C-3 and $\ce{C(CH3)3}$ on C-4. Alkylation uses $\ce{(CH3)3CCl}$ and a Lewis acid, and oxidation uses hot $\ce{KMnO4}$ followed by acid. Which order of steps works best?
    options:
      - 'Alkylation, nitration, oxidation'
      - 'Oxidation, alkylation, nitration'
      - 'Alkylation, oxidation, nitration'
      - 'Nitration, oxidation, alkylation'
    answer: 'C'
    solution: |-
      Alkylation fails on a strongly deactivated ring, so it comes first, and the bulky group enters para to methyl. Only methyl has benzylic hydrogens, so only it is oxidised. Nitration then occurs meta to $\ce{COOH}$ and ortho to the alkyl group, where both direct it. Nitrating before oxidation would put $\ce{NO2}$ beside the smaller methyl group, on C-2.
  - key: fragment-of-unknown-hydrocarbon
    topic: aliphatic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A hydrocarbon X, $\ce{C7H10}$, has no chiral centre and gives a precipitate with ammoniacal silver nitrate. Excess hydrogen over nickel converts it into 3-methylhexane. When X is instead reduced over Lindlar's catalyst and then treated with ozone followed by zinc and water, it gives methanal, ethanal and Y. What is Y?
    options:
      - '2-Methylpropanedial'
      - '3-Oxobutanal'
      - '2-Oxobutanal'
      - 'Butanedial'
    answer: 'B'
    solution: |-
      X has three degrees of unsaturation: a terminal triple bond and one double bond, which must carry $\ce{CH3CH}$ to give ethanal. The 3-methylhexane skeleton allows two such structures. 3-Methylhex-4-en-1-yne has a chiral centre, so X is 4-methylhex-4-en-1-yne. It is reduced to 4-methylhexa-1,4-diene, whose middle fragment is $\ce{OHCCH2COCH3}$. The chiral isomer would give 2-methylpropanedial.

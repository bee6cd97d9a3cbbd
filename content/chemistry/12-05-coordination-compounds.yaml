name: Coordination Compounds
class: 12
examUnits: [Coordination compounds]
streams: [JEE, NEET, MHTCET]
topics:
  - key: structure
    name: Naming and isomerism of complexes
    remedy: |-
      Students count ligands instead of donor atoms, and treat chloride inside the brackets as ionisable. Mark the coordination sphere first, and count a didentate ligand twice. Draw the geometrical isomers before testing each for a mirror plane.
  - key: bonding
    name: Bonding, colour and magnetism
    remedy: |-
      The common mistake is to pair electrons without checking the ligand and the geometry. Find the oxidation state, then the $d$ count, then the field strength, in that order. A stronger field absorbs a shorter wavelength, and the colour seen is the complement of the one absorbed.
note: |-
  ### Structure and names

  Only ions outside the square brackets separate in water. The **coordination number** counts donor atoms. Name ligands alphabetically, then the metal with its oxidation state; an anionic complex ends in -ate.

  ### Isomerism

  Structural types are linkage, ionisation, solvate and coordination isomerism. Square planar $\ce{MA2B2}$ and octahedral $\ce{MA4B2}$ have *cis* and *trans* forms, and $\ce{MA3B3}$ has *fac* and *mer* forms. Tetrahedral complexes have no geometrical isomers. Octahedral complexes with three chelate rings, or two in a *cis* arrangement, are chiral.

  ### Crystal field theory

  - An octahedral field puts $t_{2g}$ below $e_g$. For $d^4$ to $d^7$, a splitting larger than the pairing energy gives **low spin**.
  - A tetrahedral field is inverted and smaller, so it almost always gives high spin.
  - Four strong ligands make a $d^8$ ion square planar and diamagnetic.

  In valence bond terms, inner-orbital octahedral complexes are $d^2sp^3$ and outer-orbital ones $sp^3d^2$. In carbonyls, back donation strengthens the metal-carbon bond and weakens the C-O bond.
formulas:
  - key: oxidation-state-of-the-metal
    name: Oxidation state of the metal
    expression: '$$x = q_{\text{complex}} - \sum q_{\text{ligand}}$$'
    note: 'Each $q$ is a signed charge; water, ammonia and carbon monoxide count as zero.'
  - key: octahedral-stabilisation-energy
    name: Octahedral stabilisation energy
    expression: '$$(-0.4\,n_t + 0.6\,n_e)\,\Delta_o$$'
    note: '$n_t$ and $n_e$ count electrons in $t_{2g}$ and $e_g$. Add the pairing energy for each pair beyond those of the free ion.'
  - key: tetrahedral-splitting
    name: Tetrahedral splitting
    expression: '$$\Delta_t = \tfrac49\Delta_o$$'
    note: 'Compared with the octahedral splitting for the same metal, ligands and bond length.'
  - key: low-spin-condition
    name: Low-spin condition
    expression: '$$\Delta_o > P$$'
    note: '$P$ is the pairing energy. It matters for octahedral $d^4$ to $d^7$ ions.'
  - key: spectrochemical-series
    name: Spectrochemical series
    expression: '$$\begin{gathered}\ce{I-} < \ce{Cl-} < \ce{F-} < \ce{H2O}\\ < \ce{NH3} < \text{en} < \ce{CN-} < \ce{CO}\end{gathered}$$'
    note: 'Ligands in order of increasing field strength; en is ethane-1,2-diamine.'
  - key: splitting-from-absorption
    name: Splitting from absorption
    expression: '$$\Delta_o = \frac{N_Ahc}{\lambda}$$'
    note: 'Per mole, for an octahedral $d^1$ complex that absorbs most strongly at wavelength $\lambda$.'
questions:
  - key: oxalato-coordination-number
    topic: structure
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the coordination number of chromium in $\ce{[Cr(C2O4)2(NH3)2]-}$?
    options:
      - '6'
      - '8'
      - '4'
      - '3'
    answer: 'A'
    solution: |-
      Each oxalate binds through two atoms and each ammonia through one, so the number is $2\times2+2 = 6$. There are only four ligands.
  - key: name-platinum-complex
    topic: structure
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the IUPAC name of $\ce{K[PtBr5(NH3)]}$?
    options:
      - 'Potassium amminepentabromidoplatinate(VI)'
      - 'Potassium pentabromidoammineplatinate(II)'
      - 'Potassium amminepentabromidoplatinum(IV)'
      - 'Potassium amminepentabromidoplatinate(IV)'
    answer: 'D'
    solution: |-
      The complex has charge $-1$, so platinum is +4. Ammine comes before bromido alphabetically, and an anionic complex ends in -ate.
  - key: ionisable-chloride
    topic: structure
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      50 mL of a 0.10 M solution of an octahedral complex of composition $\ce{PtCl4.4NH3}$ is treated with excess cold $\ce{AgNO3}$. All the ammonia is coordinated. How many millimoles of $\ce{AgCl}$ precipitate at once?
    answer: '10'
    solution: |-
      Six coordination sites hold four ammonia molecules and two chlorides, so the complex is $\ce{[PtCl2(NH3)4]Cl2}$. Its 5 mmol release 10 mmol of chloride.
  - key: absorbed-wavelength
    topic: bonding
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      For the same transition between $d$ orbitals, which complex absorbs light of the longest wavelength?
    options:
      - '$\ce{[Cr(H2O)6]^3+}$'
      - '$\ce{[CrF6]^3-}$'
      - '$\ce{[Cr(CN)6]^3-}$'
      - '$\ce{[Cr(NH3)6]^3+}$'
    answer: 'B'
    solution: |-
      Fluoride is the weakest-field ligand here. It gives the smallest splitting, which matches the least energetic, longest-wavelength photon.
  - key: match-unpaired-electrons
    topic: bonding
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each complex with its number of unpaired electrons. (Atomic numbers: Mn 25, Fe 26, Co 27, Ni 28)

      | Complex | Unpaired |
      | --- | --- |
      | P. $\ce{[Mn(CN)6]^3-}$ | I. 0 |
      | Q. $\ce{[CoCl4]^2-}$ | II. 2 |
      | R. $\ce{[Fe(H2O)6]^2+}$ | III. 3 |
      | S. $\ce{[Ni(CN)4]^2-}$ | IV. 4 |
    options:
      - 'P-IV, Q-III, R-I, S-II'
      - 'P-II, Q-IV, R-III, S-I'
      - 'P-II, Q-III, R-IV, S-I'
      - 'P-I, Q-III, R-IV, S-II'
    answer: 'C'
    solution: |-
      Low-spin $d^4$ manganese(III) has two unpaired electrons and tetrahedral $d^7$ cobalt(II) three. High-spin $d^6$ iron(II) has four, and square planar $d^8$ nickel(II) none.
  - key: resolvable-complex
    topic: structure
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which complex can be resolved into enantiomers? (en is ethane-1,2-diamine.)
    options:
      - '*cis* $\ce{[RhBr2(en)2]+}$'
      - '*cis* $\ce{[PtBr2(NH3)2]}$'
      - '*fac* $\ce{[RhBr3(NH3)3]}$'
      - '*trans* $\ce{[RhBr2(en)2]+}$'
    answer: 'A'
    solution: |-
      The *cis* complex with two chelate rings cannot be superimposed on its mirror image. The *trans* isomer, the square planar platinum complex and the *fac* complex each have a mirror plane.
  - key: stabilisation-with-pairing
    topic: bonding
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      An octahedral $d^6$ complex has $\Delta_o = 280$ kJ/mol and a pairing energy of 210 kJ/mol per pair. What is its net stabilisation relative to the same ion in a spherical field, allowing for any extra pairing?
    options:
      - '42 kJ/mol'
      - '252 kJ/mol'
      - '672 kJ/mol'
      - '112 kJ/mol'
    answer: 'B'
    solution: |-
      The splitting exceeds the pairing energy, so the ion is $t_{2g}^6$ and gains $2.4\times280 = 672$ kJ/mol. It has three pairs against one in the free ion, so two extra pairs cost 420. The net gain is 252 kJ/mol. Charging for all three pairs gives 42.
  - key: count-octahedral-stereoisomers
    topic: structure
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      How many stereoisomers does the octahedral ion $\ce{[CoBrCl(en)(NH3)2]+}$ have in all, and how many of them are chiral? (en is ethane-1,2-diamine; ignore the puckering of its ring.)
    options:
      - '8 in all, 6 chiral'
      - '6 in all, 2 chiral'
      - '6 in all, 4 chiral'
      - '4 in all, 2 chiral'
    answer: 'C'
    solution: |-
      The chelate takes two adjacent sites. Classify the isomers by the pair of opposite ligands above and below its plane.

      Two ammonia molecules there give one achiral isomer, and Br with Cl gives another. Ammonia with Br, or ammonia with Cl, leaves no mirror plane, so each gives a pair of enantiomers. That is six in all, four of them chiral.

name: Chemical Bonding and Molecular Structure
class: 11
examUnits: [Chemical bonding and molecular structure]
streams: [JEE, NEET, MHTCET]
topics:
  - key: shape
    name: Molecular shape and hybridisation
    remedy: |-
      Students count only the bonded atoms and miss lone pairs, or report the arrangement of electron pairs as the shape. Count sigma bonds plus lone pairs on the central atom, allowing for any charge, and treat a multiple bond as one domain. Put lone pairs equatorial in a trigonal bipyramid and opposite each other in an octahedron, then name the shape from the atoms alone.
  - key: bond-theory
    name: Ionic bonds and molecular orbitals
    remedy: |-
      Removing an electron does not always weaken a bond: it depends on whether that electron was bonding or antibonding. Write the molecular orbital configuration, with $\pi2p$ below $\sigma2p$ up to $\ce{N2}$, before finding bond order or magnetism. For ionic solids, compare charges first and sizes second.
note: |-
  ### Shapes

  Count the **steric number**: sigma bonds plus lone pairs on the central atom.

  - Two, $sp$: linear.
  - Three, $sp^2$: trigonal planar; bent with one lone pair.
  - Four, $sp^3$: tetrahedral; pyramidal or bent with one or two lone pairs.
  - Five, $sp^3d$: trigonal bipyramidal; see-saw, T-shaped or linear with one, two or three lone pairs, all equatorial.
  - Six, $sp^3d^2$: octahedral; square pyramidal or square planar with one or two lone pairs.

  Lone pairs and double bonds repel more than single bonds and close the other angles. A dipole moment is a **vector sum**, so symmetrical molecules have none.

  ### Ionic bonds

  Lattice enthalpy grows with higher charges and smaller ions. A small, highly charged cation with a large anion gives more covalent character (**Fajans' rules**).

  ### Molecular orbitals

  A higher bond order means a shorter, stronger bond. Up to $\ce{N2}$ the $\pi2p$ orbitals fill before $\sigma2p$. Both $\ce{B2}$ and $\ce{O2}$ have two unpaired electrons and are paramagnetic.
formulas:
  - key: formal-charge
    name: Formal charge
    expression: '$$q = V - L - \frac B2$$'
    note: '$V$ counts valence electrons of the free atom, $L$ its lone-pair electrons and $B$ its bonding electrons.'
  - key: steric-number
    name: Steric number
    expression: '$$\text{SN} = \frac{V + M - q}{2}$$'
    note: '$V$ counts valence electrons of the central atom and $M$ monovalent atoms bonded to it; $q$ is the signed charge. Terminal oxygen atoms add nothing.'
  - key: bond-order
    name: Bond order
    expression: '$$\text{BO} = \frac{N_b - N_a}{2}$$'
    note: '$N_b$ and $N_a$ count electrons in bonding and antibonding molecular orbitals.'
  - key: dipole-moment
    name: Dipole moment
    expression: '$$\mu = q\,d$$'
    note: 'For charges $\pm q$ a distance $d$ apart; $1\,\mathrm{D} = 3.336\times10^{-30}\,\mathrm{C\,m}$.'
  - key: resultant-of-two-equal-bond-dipoles
    name: Resultant of two equal bond dipoles
    expression: '$$\mu = 2\mu_b\cos\frac\theta2$$'
    note: '$\mu_b$ is each bond moment and $\theta$ the bond angle.'
  - key: angle-between-equivalent-hybrids
    name: Angle between equivalent hybrids
    expression: '$$\cos\theta = \frac{s}{s-1}$$'
    note: '$s$ is the fractional $s$ character of each hybrid: $\frac12$ for $sp$, $\frac13$ for $sp^2$ and $\frac14$ for $sp^3$.'
questions:
  - key: boron-tribromide-hybrid
    topic: shape
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the hybridisation of boron in $\ce{BBr3}$?
    options:
      - '$sp^3$'
      - '$sp^2$'
      - '$sp^3d$'
      - '$sp$'
    answer: 'B'
    solution: |-
      Boron uses its three valence electrons in three sigma bonds and has no lone pair. Three domains need $sp^2$ hybrids.
  - key: phosphorus-trichloride-shape
    topic: shape
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the shape of a $\ce{PCl3}$ molecule?
    options:
      - 'Trigonal planar'
      - 'Trigonal pyramidal'
      - 'T-shaped'
      - 'Regular tetrahedral'
    answer: 'B'
    solution: |-
      Phosphorus has three bond pairs and one lone pair. The four pairs point roughly to the corners of a tetrahedron, but the atoms form a trigonal pyramid.
  - key: s-character
    topic: shape
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which kind of hybrid orbital has the greatest percentage of $s$ character?
    options:
      - '$sp^3d^2$'
      - '$sp^2$'
      - '$sp^3$'
      - '$sp$'
    answer: 'D'
    solution: |-
      One $s$ orbital is shared among two hybrids in $sp$ (50%), three in $sp^2$, four in $sp^3$ and six in $sp^3d^2$.
  - key: selenium-hexafluoride-angle
    topic: shape
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the angle between neighbouring bonds in $\ce{SeF6}$?
    options:
      - '$109.5^\circ$'
      - '$120^\circ$'
      - '$60^\circ$'
      - '$90^\circ$'
    answer: 'D'
    solution: |-
      Six bond pairs and no lone pair give a regular octahedron, with neighbouring bonds at $90^\circ$. An angle of $60^\circ$ would need all six bonds in one plane.
  - key: pair-repulsion-order
    topic: shape
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In VSEPR theory, what is the order of repulsion between lone pairs (lp) and bond pairs (bp) at the same angle?
    options:
      - 'lp-lp > lp-bp > bp-bp'
      - 'lp-bp > lp-lp > bp-bp'
      - 'bp-bp > lp-bp > lp-lp'
      - 'lp-lp > bp-bp > lp-bp'
    answer: 'A'
    solution: |-
      A lone pair is held by only one nucleus and takes up more room near the central atom. Two lone pairs therefore repel most and two bond pairs least.
  - key: find-linear-species
    topic: shape
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which species is linear?
    options:
      - '$\ce{SCl2}$'
      - '$\ce{SnCl2}$'
      - '$\ce{ICl2-}$'
      - '$\ce{ICl2+}$'
    answer: 'C'
    solution: |-
      $\ce{ICl2-}$ has two bond pairs and three lone pairs. The lone pairs take the equatorial sites of a trigonal bipyramid and leave the atoms in a line. $\ce{ICl2+}$ and $\ce{SCl2}$ (two lone pairs) and $\ce{SnCl2}$ (one) are bent.
  - key: adduct-hybridisation
    topic: shape
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      $\ce{BF3}$ accepts a lone pair from $\ce{N(CH3)3}$ to form an adduct. What happens to the hybridisation of boron and nitrogen?
    options:
      - 'Boron changes to $sp^3$; nitrogen stays $sp^3$'
      - 'Boron changes to $sp^3$; nitrogen changes to $sp^2$'
      - 'Boron stays $sp^2$; nitrogen stays $sp^3$'
      - 'Boron stays $sp^2$; nitrogen changes to $sp^3d$'
    answer: 'A'
    solution: |-
      Boron goes from three electron domains to four, so from $sp^2$ to $sp^3$. Nitrogen has four throughout, because its lone pair simply becomes a bond pair.
  - key: nitrogen-hydride-angles
    topic: shape
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which is the correct order of the H-N-H bond angle?
    options:
      - '$\ce{NH4+}$ > $\ce{NH2-}$ > $\ce{NH3}$'
      - '$\ce{NH2-}$ > $\ce{NH3}$ > $\ce{NH4+}$'
      - '$\ce{NH4+}$ > $\ce{NH3}$ > $\ce{NH2-}$'
      - '$\ce{NH3}$ > $\ce{NH4+}$ > $\ce{NH2-}$'
    answer: 'C'
    solution: |-
      Each has four electron pairs. $\ce{NH4+}$ has no lone pair, $\ce{NH3}$ one and $\ce{NH2-}$ two, and each extra lone pair pushes the bonds closer together.
  - key: acrylonitrile-carbons
    topic: shape
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What are the hybridisations of the three carbon atoms in $\ce{CH2=CH-C#N}$, from left to right?
    options:
      - '$sp^2,\ sp^2,\ sp$'
      - '$sp^2,\ sp^3,\ sp$'
      - '$sp^3,\ sp^2,\ sp^2$'
      - '$sp^2,\ sp,\ sp$'
    answer: 'A'
    solution: |-
      The first two carbons each form three sigma bonds and are $sp^2$. The nitrile carbon forms two and is $sp$. Pi bonds use unhybridised orbitals.
  - key: iodine-pentafluoride
    topic: shape
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What are the hybridisation of iodine and the molecular shape in $\ce{IF5}$?
    options:
      - '$sp^3d^2$, pentagonal planar'
      - '$sp^3d$, trigonal bipyramidal'
      - '$sp^3d$, square pyramidal'
      - '$sp^3d^2$, square pyramidal'
    answer: 'D'
    solution: |-
      Five of the seven valence electrons form bonds and two remain as a lone pair. Six domains mean $sp^3d^2$, and the lone pair at one corner of the octahedron leaves a square pyramid.
  - key: match-fluoride-shapes
    topic: shape
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each species with its shape.

      | Species | Shape |
      | --- | --- |
      | P. $\ce{SeF4}$ | I. Square planar |
      | Q. $\ce{BrF4-}$ | II. T-shaped |
      | R. $\ce{BrF3}$ | III. Tetrahedral |
      | S. $\ce{PF4+}$ | IV. See-saw |
    options:
      - 'P-IV, Q-III, R-II, S-I'
      - 'P-I, Q-IV, R-II, S-III'
      - 'P-IV, Q-I, R-II, S-III'
      - 'P-III, Q-I, R-II, S-IV'
    answer: 'C'
    solution: |-
      The numbers of bond pairs and lone pairs are 4 and 1 in $\ce{SeF4}$ (see-saw), 4 and 2 in $\ce{BrF4-}$ (square planar), 3 and 2 in $\ce{BrF3}$ (T-shaped), and 4 and 0 in $\ce{PF4+}$ (tetrahedral).
  - key: isostructural-pair
    topic: shape
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In which pair do both species have the same shape?
    options:
      - '$\ce{NO3-}$ and $\ce{ClO3-}$'
      - '$\ce{BF3}$ and $\ce{ClF3}$'
      - '$\ce{SO3}$ and $\ce{SO3^2-}$'
      - '$\ce{XeO3}$ and $\ce{ClO3-}$'
    answer: 'D'
    solution: |-
      $\ce{XeO3}$ and $\ce{ClO3-}$ each have three sigma bonds and one lone pair, so both are pyramidal, as is $\ce{SO3^2-}$. $\ce{SO3}$, $\ce{NO3-}$ and $\ce{BF3}$ are trigonal planar, and $\ce{ClF3}$ is T-shaped.
  - key: count-polar-molecules
    topic: shape
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many of these molecules have a permanent dipole moment?

      $\ce{BF3}$, $\ce{NF3}$, $\ce{SF4}$, $\ce{XeF4}$, $\ce{PF5}$, $\ce{ClF3}$, $\ce{SO2}$, $\ce{CS2}$, $\ce{XeF2}$
    answer: '4'
    solution: |-
      The bond dipoles do not cancel in pyramidal $\ce{NF3}$, see-saw $\ce{SF4}$, T-shaped $\ce{ClF3}$ and bent $\ce{SO2}$. They cancel in the other five. $\ce{XeF2}$ and $\ce{XeF4}$ have lone pairs, but these are arranged symmetrically.
  - key: phosphorus-pentachloride-bonds
    topic: shape
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Which statements about phosphorus pentachloride are correct? Select all that apply.
    options:
      - 'In the solid, every phosphorus atom remains $sp^3d$ hybridised'
      - 'In the gas, each molecule has six Cl-P-Cl angles of $90^\circ$'
      - 'The solid contains tetrahedral cations and octahedral anions'
      - 'In the gas, the axial bonds are longer than the equatorial bonds'
    answer: 'B, C, D'
    solution: |-
      Each of the two axial bonds is at $90^\circ$ to three equatorial bonds, making six right angles, and this extra repulsion lengthens them. The solid is made of $\ce{[PCl4]+}$ ($sp^3$) and $\ce{[PCl6]-}$ ($sp^3d^2$).
  - key: nitrogen-oxo-ion-angles
    topic: shape
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which is the correct order of the O-N-O bond angle?
    options:
      - '$\ce{NO2-}$ > $\ce{NO3-}$ > $\ce{NO2+}$'
      - '$\ce{NO3-}$ > $\ce{NO2+}$ > $\ce{NO2-}$'
      - '$\ce{NO2+}$ > $\ce{NO3-}$ > $\ce{NO2-}$'
      - '$\ce{NO2+}$ > $\ce{NO2-}$ > $\ce{NO3-}$'
    answer: 'C'
    solution: |-
      $\ce{NO2+}$ has two domains and is linear. $\ce{NO3-}$ has three equivalent bonds at $120^\circ$. In $\ce{NO2-}$ a lone pair is one of the three domains and closes the angle to about $115^\circ$.
  - key: fluoride-transfer
    topic: shape
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      $\ce{XeF4}$ gives one fluoride ion to $\ce{SbF5}$. What are the shapes of the cation and the anion formed, respectively?
    options:
      - 'T-shaped and square pyramidal'
      - 'T-shaped and octahedral'
      - 'Trigonal planar and octahedral'
      - 'Trigonal pyramidal and octahedral'
    answer: 'B'
    solution: |-
      The ions are $\ce{XeF3+}$ and $\ce{SbF6-}$. Xenon has $(8+3-1)/2 = 5$ pairs, two of them lone, giving a T shape. Antimony has $(5+6+1)/2 = 6$ pairs, all bonding, giving an octahedron.
  - key: mixed-phosphorus-halides
    topic: shape
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In trigonal bipyramidal molecules the more electronegative atoms prefer the axial positions. Which molecule has zero dipole moment in its most stable form?
    options:
      - '$\ce{PCl3F2}$'
      - '$\ce{PCl4F}$'
      - '$\ce{PClF4}$'
      - '$\ce{PCl2F3}$'
    answer: 'A'
    solution: |-
      In $\ce{PCl3F2}$ the two axial P-F dipoles cancel, as do the three equatorial P-Cl dipoles. $\ce{PCl4F}$ has unlike axial atoms, while $\ce{PCl2F3}$ and $\ce{PClF4}$ have unlike equatorial atoms.
  - key: count-planar-species
    topic: shape
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      In how many of these species do all the atoms lie in one plane?

      $\ce{ClF3}$, $\ce{H3O+}$, $\ce{ICl4-}$, $\ce{SOCl2}$, $\ce{COCl2}$, $\ce{C2H4}$, $\ce{CH2=C=CH2}$, $\ce{CO3^2-}$, $\ce{BF4-}$
    answer: '5'
    solution: |-
      $\ce{ClF3}$ (T-shaped), $\ce{ICl4-}$ (square planar), $\ce{COCl2}$, $\ce{CO3^2-}$ and $\ce{C2H4}$ are planar. A lone pair makes $\ce{H3O+}$ and $\ce{SOCl2}$ pyramidal, $\ce{BF4-}$ is tetrahedral, and the two $\ce{CH2}$ groups of allene lie in perpendicular planes.
  - key: bent-molecule-angles
    topic: shape
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which is the correct order of the bond angle at the central atom?
    options:
      - '$\ce{H2O}$ > $\ce{Cl2O}$ > $\ce{OF2}$ > $\ce{H2S}$'
      - '$\ce{Cl2O}$ > $\ce{H2O}$ > $\ce{OF2}$ > $\ce{H2S}$'
      - '$\ce{H2S}$ > $\ce{Cl2O}$ > $\ce{H2O}$ > $\ce{OF2}$'
      - '$\ce{Cl2O}$ > $\ce{OF2}$ > $\ce{H2O}$ > $\ce{H2S}$'
    answer: 'B'
    solution: |-
      The bulky chlorine atoms open $\ce{Cl2O}$ to about $111^\circ$. Fluorine draws the bond pairs away from oxygen, so $\ce{OF2}$ ($103^\circ$) is below water ($104.5^\circ$). Sulphur bonds through almost pure $p$ orbitals, giving $92^\circ$.
  - key: angle-from-dipole
    topic: shape
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A molecule $\ce{AX2}$ has a dipole moment of 1.80 D, and each A-X bond moment is 1.50 D. Ignore any lone-pair moment. The angle $\theta$ between equivalent hybrids of fractional $s$ character $s$ obeys $\cos\theta = s/(s-1)$. What is the $s$ character of each bonding hybrid of A?
    options:
      - '38%'
      - '28%'
      - '22%'
      - '25%'
    answer: 'C'
    solution: |-
      $1.80 = 2\times1.50\cos(\theta/2)$ gives $\cos(\theta/2) = 0.6$, so $\cos\theta = 2(0.36)-1 = -0.28$. Then $s = 0.28/1.28 \approx 0.22$. Using 0.6 as the magnitude of $\cos\theta$ gives 38%.
  - key: xenon-hydrolysis-products
    topic: shape
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      One mole of $\ce{XeF6}$ reacts with one, two and three moles of water to give xenon compounds P, Q and R respectively, with $\ce{HF}$ as the only other product. What are the shapes of P, Q and R?
    options:
      - 'Trigonal bipyramidal, see-saw, T-shaped'
      - 'Trigonal bipyramidal, tetrahedral, trigonal planar'
      - 'Square pyramidal, square planar, trigonal pyramidal'
      - 'Square pyramidal, see-saw, trigonal pyramidal'
    answer: 'D'
    solution: |-
      Each water molecule replaces two F atoms by one O, giving $\ce{XeOF4}$, $\ce{XeO2F2}$ and $\ce{XeO3}$. Xenon stays in the +6 state and keeps one lone pair. With five, four and three sigma bonds, the shapes are square pyramidal, see-saw and trigonal pyramidal.
  - key: unknown-fluoride-ions
    topic: shape
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A third-period element E forms a polar fluoride $\mathrm{EF}_n$ with no unpaired electron. Removing one $\ce{F-}$ gives a trigonal pyramidal cation. What is the shape of the anion formed by adding one $\ce{F-}$ to $\mathrm{EF}_n$, and how many valence lone pairs are there on all its atoms together?
    options:
      - 'Square pyramidal, 16'
      - 'See-saw, 13'
      - 'Trigonal bipyramidal, 15'
      - 'Square planar, 14'
    answer: 'A'
    solution: |-
      The cation $\ce{EF3+}$ has three bonds and one lone pair, so $\ce{E+}$ has five valence electrons and E has six: it is sulphur, and the fluoride is $\ce{SF4}$. The anion $\ce{SF5-}$ has five bonds and one lone pair and is square pyramidal. Its lone pairs number $5\times3+1 = 16$.
  - key: cumulene-dipoles
    topic: shape
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Consider these molecules.

      P: $\ce{ClHC=C=CHCl}$

      Q: *trans* $\ce{ClHC=C=C=CHCl}$

      R: $\ce{Cl2C=C=CCl2}$

      Which description is correct?
    options:
      - 'Only Q is planar, and none is polar'
      - 'Only Q is planar, and only P is polar'
      - 'None is planar, and only P and Q are polar'
      - 'Only P and R are planar, and only Q is polar'
    answer: 'B'
    solution: |-
      Successive pi bonds at an $sp$ carbon are perpendicular. With two double bonds (P, R) the end groups lie in perpendicular planes; with three (Q) they are coplanar.

      Q has a centre of symmetry and no dipole. In R each $\ce{CCl2}$ moment lies along the axis and the two cancel. In P the off-axis parts of the C-Cl moments are at right angles and cannot cancel.
  - key: silyl-and-methyl-compounds
    topic: shape
    type: multi
    difficulty: 5
    mode: standard
    stem: |-
      Compare the silicon and carbon compounds below as gaseous molecules. Which statements are correct? Select all that apply.
    options:
      - 'Each silicon atom in $\ce{N(SiH3)3}$ is $sp^2$ hybridised'
      - 'The $\ce{NSi3}$ skeleton of $\ce{N(SiH3)3}$ is planar'
      - '$\ce{N(SiH3)3}$ is a stronger Lewis base than $\ce{N(CH3)3}$'
      - 'The angle at oxygen is larger in $\ce{(SiH3)2O}$ than in $\ce{(CH3)2O}$'
    answer: 'B, D'
    solution: |-
      A lone pair on N or O is delocalised into vacant orbitals of silicon (back bonding). Nitrogen becomes planar and $sp^2$, and the Si-O-Si angle opens to about $144^\circ$, against $112^\circ$ in the ether. The delocalised pair is less available, so trisilylamine is the weaker base. Silicon still has four sigma bonds and stays tetrahedral.
  - key: iodine-trichloride-dimer
    topic: shape
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      Both $\ce{AlCl3}$ and $\ce{ICl3}$ form dimers with two bridging chlorine atoms. Let $a$ be the largest number of atoms of $\ce{Al2Cl6}$ that lie in one plane, $b$ the same number for $\ce{I2Cl6}$, and $c$ the total number of lone pairs on the two iodine atoms of $\ce{I2Cl6}$. Find $a+b+c$.
    answer: '18'
    solution: |-
      Each aluminium is tetrahedral. The two Al and four terminal Cl atoms are coplanar, with the bridges above and below, so $a = 6$.

      Each iodine has four bonds and two lone pairs and is square planar. The two squares share an edge in one plane, so $b = 8$ and $c = 4$. The sum is 18.
  - key: most-covalent-halide
    topic: bond-theory
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      According to Fajans' rules, which compound has the greatest covalent character?
    options:
      - '$\ce{BeF2}$'
      - '$\ce{BeI2}$'
      - '$\ce{CaI2}$'
      - '$\ce{CaF2}$'
    answer: 'B'
    solution: |-
      Covalent character is greatest when a small cation polarises a large anion. $\ce{Be^2+}$ is the smaller cation and $\ce{I-}$ the larger anion.
  - key: ionisation-and-bond-order
    topic: bond-theory
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In which change does the bond order increase while the species turns from paramagnetic to diamagnetic?
    options:
      - '$\ce{CN -> CN-}$'
      - '$\ce{O2 -> O2^2-}$'
      - '$\ce{C2 -> C2-}$'
      - '$\ce{O2 -> O2+}$'
    answer: 'A'
    solution: |-
      $\ce{CN}$ has 13 electrons, bond order 2.5 and one unpaired electron. The added electron completes a bonding orbital, giving diamagnetic $\ce{CN-}$ with bond order 3. $\ce{O2+}$ and $\ce{C2-}$ have higher bond orders than their parents but are paramagnetic; $\ce{O2^2-}$ has a lower one.
  - key: count-paramagnetic-diatomics
    topic: bond-theory
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      According to molecular orbital theory, how many of these species are paramagnetic **and** have a bond order of at least 2?

      $\ce{B2}$, $\ce{C2}$, $\ce{N2+}$, $\ce{O2}$, $\ce{O2-}$, $\ce{NO}$, $\ce{NO+}$, $\ce{He2+}$
    options:
      - '4'
      - '2'
      - '3'
      - '6'
    answer: 'C'
    solution: |-
      The paramagnetic species, with their bond orders, are $\ce{B2}$ (1), $\ce{N2+}$ (2.5), $\ce{O2}$ (2), $\ce{O2-}$ (1.5), $\ce{NO}$ (2.5) and $\ce{He2+}$ (0.5). Three of them reach 2. $\ce{C2}$ and $\ce{NO+}$ are diamagnetic.

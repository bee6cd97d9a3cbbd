name: Biomolecules
class: 11
examUnits: [Cell structure and function]
streams: [NEET, MHTCET]
topics:
  - key: molecules-of-life
    name: Structure of biomolecules
    remedy: |-
      Students confuse a base with its nucleoside and nucleotide, and call lipids polymers because they are acid-insoluble. For each molecule write its building blocks and the bond that joins them. Lipids are small molecules that stay in the insoluble fraction only because membranes form vesicles.
  - key: enzymes
    name: Enzymes
    remedy: |-
      The common mistake is to think that an enzyme changes the overall energy of a reaction, or that a competitive inhibitor lowers the maximum velocity. Draw the energy profile and the substrate curve. Only the activation barrier falls, and enough substrate always overcomes a competitive inhibitor.
note: |-
  ### What tissue contains

  Grinding tissue in trichloroacetic acid gives a soluble pool of small molecules and an insoluble fraction of proteins, nucleic acids, polysaccharides and membrane lipids.

  - **Proteins** are heteropolymers of amino acids. Their sequence is the primary structure; helices are secondary, overall folding is tertiary and subunit assembly is quaternary.
  - **Polysaccharides** include starch, glycogen and cellulose (glucose), inulin (fructose) and chitin.
  - A **nucleoside** is a base and a sugar; adding phosphate makes a **nucleotide**.
  - A **triglyceride** is glycerol esterified with three fatty acids.

  ### Enzymes

  Enzymes lower the activation energy. Each has an optimum temperature and pH: cold inactivates it temporarily, whereas heat denatures it. The rate levels off when substrate saturates the active sites. A **competitive inhibitor** resembles the substrate, as malonate resembles succinate.

  An apoenzyme may need a cofactor: a tightly bound prosthetic group, a transiently bound coenzyme or a metal ion.
formulas:
  - key: abundant-proteins
    name: Abundant proteins
    expression: 'Collagen is the most abundant animal protein, and RuBisCO is the most abundant protein in the biosphere.'
    note: 'Proteins make up about 10 to 15 per cent of cell mass.'
  - key: nucleosides-and-nucleotides
    name: Nucleosides and nucleotides
    expression: 'A nucleotide is a nucleoside with a phosphate esterified to its sugar.'
    note: 'Adenine is a base, adenosine a nucleoside and adenylic acid a nucleotide.'
  - key: fatty-acid-lengths
    name: Fatty acid lengths
    expression: 'Palmitic acid has 16 carbon atoms and arachidonic acid has 20.'
    note: 'Both counts include the carboxyl carbon.'
  - key: iodine-test
    name: Iodine test
    expression: 'Starch holds iodine in its helices and turns blue, whereas cellulose does not.'
    note: 'Both are glucose polymers, but cellulose has no such helices.'
  - key: enzyme-classes
    name: Enzyme classes
    expression: 'The six classes are oxidoreductases, transferases, hydrolases, lyases, isomerases and ligases.'
    note: 'Lyases remove groups without hydrolysis and leave double bonds.'
  - key: competitive-inhibition
    name: Competitive inhibition
    expression: 'A competitive inhibitor raises the apparent Michaelis constant without changing the maximum velocity.'
    note: '$K_m$ is the substrate concentration at half of $V_{\max}$.'
  - key: cofactors
    name: Cofactors
    expression: 'Cofactors are prosthetic groups, coenzymes or metal ions.'
    note: 'Examples are haem in catalase, NAD, and zinc in carboxypeptidase.'
questions:
  - key: fructose-polymer
    topic: molecules-of-life
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which polysaccharide is a polymer of fructose?
    options:
      - 'Inulin'
      - 'Chitin'
      - 'Cellulose'
      - 'Glycogen'
    answer: 'A'
    solution: |-
      Inulin is built from fructose. Glycogen and cellulose are glucose polymers, and chitin is built from N-acetylglucosamine.
  - key: hydrolysis-products
    topic: molecules-of-life
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Complete hydrolysis of a compound gives glycerol, two fatty acids, phosphate and a small nitrogen-containing molecule. What could the compound be?
    options:
      - 'Cholesterol'
      - 'Adenylic acid'
      - 'Tripalmitin'
      - 'Lecithin'
    answer: 'D'
    solution: |-
      These are the parts of a phospholipid, such as the lecithin of cell membranes. A triglyceride such as tripalmitin gives three fatty acids and no phosphate. Cholesterol and the nucleotide adenylic acid contain no glycerol.
  - key: haem-in-catalase
    topic: enzymes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Catalase is active only when an organic haem group is tightly bound to its protein. What are the haem and the protein called, respectively?
    options:
      - 'Prosthetic group and ribozyme'
      - 'Coenzyme and holoenzyme'
      - 'Coenzyme and apoenzyme'
      - 'Prosthetic group and apoenzyme'
    answer: 'D'
    solution: |-
      A tightly bound organic cofactor is a prosthetic group, and the protein part is the apoenzyme. A coenzyme associates with the protein only transiently.
  - key: chilled-and-boiled-amylase
    topic: enzymes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      One sample of salivary amylase is kept on ice and another is boiled for ten minutes. Both are then brought to body temperature and mixed with starch. What happens?
    options:
      - 'Neither of the samples digests starch'
      - 'Only the chilled sample digests starch'
      - 'Both samples digest starch equally fast'
      - 'Only the boiled sample digests starch'
    answer: 'B'
    solution: |-
      Low temperature leaves an enzyme intact but temporarily inactive. Boiling destroys its tertiary structure and active site, and cooling does not restore them.
  - key: lipids-in-insoluble-fraction
    topic: molecules-of-life
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Membrane lipids are recovered in the acid-insoluble fraction of a ground tissue.

      **Reason:** Lipids are polymers with molecular masses above ten thousand daltons.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'C'
    solution: |-
      Membrane lipids are small molecules, of up to about 800 daltons, and are not polymers. They stay in the insoluble fraction because broken membranes form water-insoluble vesicles.
  - key: match-secondary-metabolites
    topic: molecules-of-life
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each secondary metabolite with its group.

      | Metabolite | Group |
      | --- | --- |
      | P. Codeine | 1. Alkaloid |
      | Q. Abrin | 2. Pigment |
      | R. Anthocyanin | 3. Toxin |
      | S. Rubber | 4. Polymeric substance |
    options:
      - 'P-3, Q-1, R-2, S-4'
      - 'P-1, Q-3, R-2, S-4'
      - 'P-1, Q-3, R-4, S-2'
      - 'P-3, Q-1, R-4, S-2'
    answer: 'B'
    solution: |-
      Codeine, like morphine, is an alkaloid. Abrin, like ricin, is a toxin. Anthocyanins are pigments, and rubber is a polymeric substance.
  - key: inhibitor-curves
    topic: enzymes
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The graph shows the velocity of an enzyme reaction alone (P) and with a fixed amount of an inhibitor (Q). At very high substrate concentrations both curves approach the dashed line.

      ![Reaction velocity against substrate concentration, with curves P and Q below a dashed horizontal line](../figures/biology-enzyme-curves.svg)

      Which description of the inhibitor fits the graph?
    options:
      - 'It denatures part of the enzyme and lowers $V_{\max}$'
      - 'It competes for the active site and raises the apparent $K_m$'
      - 'It competes for the active site and lowers the apparent $K_m$'
      - 'It binds away from the active site and lowers $V_{\max}$'
    answer: 'B'
    solution: |-
      Both curves approach the same $V_{\max}$, so excess substrate overcomes the inhibitor: it is competitive. Q needs more substrate to reach half of $V_{\max}$, so its apparent $K_m$ is higher.
  - key: mass-of-assembled-protein
    topic: molecules-of-life
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A protein is assembled from 120 free amino acids with a mean molecular mass of 128 Da. It consists of three linear chains and has four disulphide bonds. Taking water as 18 Da and a hydrogen atom as 1 Da, what is its molecular mass?
    options:
      - '13182 Da'
      - '13210 Da'
      - '13246 Da'
      - '13254 Da'
    answer: 'C'
    solution: |-
      The free amino acids total $120\times128=15360$ Da. Three chains have $120-3=117$ peptide bonds, which remove $117\times18=2106$ Da. Each disulphide bond removes two hydrogen atoms, 8 Da in all. The mass is $15360-2106-8=13246$ Da. Assuming a single chain gives 13210 Da.

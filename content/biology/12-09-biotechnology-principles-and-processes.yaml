name: 'Biotechnology: Principles and Processes'
class: 12
examUnits: [Biotechnology and its applications]
streams: [NEET, MHTCET]
topics:
  - key: tools
    name: Enzymes and vectors
    remedy: |-
      Students treat transformants and recombinants as the same cells. List three kinds: no plasmid, empty plasmid and plasmid with an insert. Mark which gene the insert interrupts, then work out the growth or colour of each kind on each plate.
  - key: processes
    name: Processes of recombinant DNA technology
    remedy: |-
      The order of the PCR steps and the direction of movement in a gel are often reversed. Reason them out: strands must separate before primers bind, and negatively charged DNA moves to the anode with small pieces leading. Choose the enzyme that opens a cell from what its wall is made of.
note: |-
  ### Tools

  **Restriction endonucleases** cut within DNA at specific palindromic sequences. Cutting vector and insert with the same enzyme gives matching ends, which **DNA ligase** joins.

  A vector needs an **origin of replication**, a **selectable marker** and, preferably, a single site for each cloning enzyme. An insert within a marker gene inactivates it, which identifies recombinants.

  DNA enters bacteria after calcium treatment and heat shock, animal cells by microinjection, and plant cells by a gene gun or a disarmed Ti plasmid.

  ### Process

  1. Open the cells, remove RNA and protein, and precipitate DNA with chilled ethanol.
  2. Cut the DNA and separate the fragments on agarose gel.
  3. Amplify the gene by **PCR**.
  4. Ligate it into a vector and transform the host.
  5. Grow the host in a **bioreactor**.
  6. Separate and purify the product by **downstream processing**.
formulas:
  - key: ecori-site
    name: EcoRI site
    expression: 'EcoRI recognises GAATTC and cuts each strand between G and A.'
    note: 'The staggered cuts leave single-stranded sticky ends.'
  - key: origin-of-replication
    name: Origin of replication
    expression: 'The *ori* sequence starts replication and controls the copy number of linked DNA.'
    note: 'A plasmid without it cannot multiply in the host.'
  - key: markers-of-pbr322
    name: Markers of pBR322
    expression: 'BamHI and SalI cut in the tetracycline-resistance gene, while PstI and PvuI cut in the ampicillin-resistance gene.'
    note: 'An insert destroys only the resistance whose gene it interrupts.'
  - key: blue-white-screening
    name: Blue-white screening
    expression: 'Recombinant colonies stay white on a chromogenic substrate, while those with the empty vector turn blue.'
    note: 'The insert inactivates the gene for $\beta$-galactosidase.'
  - key: gel-electrophoresis
    name: Gel electrophoresis
    expression: 'DNA moves towards the anode, and smaller fragments travel farther.'
    note: 'Bands stained with ethidium bromide glow orange in ultraviolet light.'
  - key: polymerase-chain-reaction
    name: Polymerase chain reaction
    expression: 'Each cycle of denaturation, annealing and extension ideally doubles the target DNA.'
    note: 'It uses two primers and heat-stable Taq polymerase from *Thermus aquaticus*.'
  - key: opening-cells
    name: Opening cells
    expression: 'Lysozyme digests bacterial walls, cellulase plant walls and chitinase fungal walls.'
    note: 'Ribonuclease and protease then remove RNA and protein.'
questions:
  - key: sealing-enzyme
    topic: tools
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The sticky ends of a gene and a plasmid have paired. Which enzyme seals their sugar-phosphate backbones?
    options:
      - 'Taq polymerase'
      - 'Exonuclease'
      - 'DNA helicase'
      - 'DNA ligase'
    answer: 'D'
    solution: |-
      DNA ligase forms the phosphodiester bonds that join the fragments. A polymerase adds nucleotides to a primer but cannot seal the final gap.
  - key: opening-mould-cells
    topic: processes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      To isolate intact DNA from a mould, which enzyme should be used on the cell wall, and which reagent to precipitate the DNA?
    options:
      - 'Cellulase; chilled ethanol'
      - 'Chitinase; chilled ethanol'
      - 'Chitinase; ethidium bromide'
      - 'Lysozyme; ethidium bromide'
    answer: 'B'
    solution: |-
      Fungal walls contain chitin, so chitinase opens them. Chilled ethanol precipitates DNA; ethidium bromide only stains it.
  - key: complete-palindrome
    topic: tools
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      One strand of a six-base palindromic restriction site begins with CTG at its $5'$ end. The next three bases on that strand are
    options:
      - 'CAG'
      - 'CTG'
      - 'GAC'
      - 'GTC'
    answer: 'A'
    solution: |-
      Both strands must read the same from $5'$ to $3'$, so the second half is the reverse complement of the first. The site is CTGCAG.

      CTGGTC is a mirror image on one strand, which is not a DNA palindrome.
  - key: leading-band
    topic: processes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Linear DNA fragments of 0.5 kb, 2 kb and 6 kb are run on an agarose gel. Which travels farthest, and towards which electrode?
    options:
      - '6 kb, towards the cathode'
      - '0.5 kb, towards the cathode'
      - '0.5 kb, towards the anode'
      - '6 kb, towards the anode'
    answer: 'C'
    solution: |-
      Phosphate groups make DNA negative, so it moves to the anode. The smallest fragment passes most easily through the gel.
  - key: polymerase-assertion
    topic: processes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      **Assertion:** Fresh Taq polymerase need not be added after each cycle of PCR.

      **Reason:** Taq polymerase needs a primer to begin making a DNA strand.
    options:
      - 'The assertion is false, but the reason is true'
      - 'Both are true, but the reason does not explain the assertion'
      - 'Both are true, and the reason correctly explains the assertion'
      - 'The assertion is true, but the reason is false'
    answer: 'B'
    solution: |-
      Both statements are true. However, the enzyme lasts through many cycles because it withstands the heat of denaturation, which has nothing to do with its need for a primer.
  - key: insert-at-psti
    topic: tools
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A gene is inserted at the PstI site of pBR322. Antibiotic-sensitive *E. coli* cells that take up this recombinant plasmid will grow on
    options:
      - 'ampicillin as well as on tetracycline'
      - 'neither ampicillin nor tetracycline'
      - 'tetracycline, but not on ampicillin'
      - 'ampicillin, but not on tetracycline'
    answer: 'C'
    solution: |-
      The PstI site lies in the ampicillin-resistance gene, so the insert inactivates it. The tetracycline-resistance gene stays intact.
  - key: replica-plate-count
    topic: tools
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      DNA is ligated into the BamHI site of pBR322 and mixed with competent, antibiotic-sensitive *E. coli*. Of 5000 cells spread on ampicillin medium, 120 form colonies. Of these colonies, 85 also grow on tetracycline. The numbers of transformants and of recombinants are, respectively,
    options:
      - '205 and 120'
      - '120 and 85'
      - '85 and 35'
      - '120 and 35'
    answer: 'D'
    solution: |-
      Every cell that took up a plasmid resists ampicillin, so there are 120 transformants. An insert at the BamHI site destroys tetracycline resistance, so the recombinants are the $120-85=35$ that fail on tetracycline.
  - key: double-digest
    topic: tools
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A 5 kb circular plasmid has one EcoRI site and one BamHI site, 1 kb apart. A 3 kb insert is ligated into the EcoRI site, restoring that site at both junctions. The insert has no internal EcoRI site, and one BamHI site 1 kb from an end. The recombinant plasmid is completely digested with both enzymes together. How many fragments does each plasmid give, and how many bands appear on a gel?
    options:
      - '4 fragments and 3 bands'
      - '3 fragments and 3 bands'
      - '5 fragments and 4 bands'
      - '4 fragments and 4 bands'
    answer: 'A'
    solution: |-
      The circle has two EcoRI sites and two BamHI sites, and four cuts in a circle give four fragments.

      The vector gives 1 kb and 4 kb; the insert gives 1 kb and 2 kb. The two 1 kb fragments move together, so there are three bands.

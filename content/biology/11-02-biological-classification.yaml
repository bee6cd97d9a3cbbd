name: Biological Classification
class: 11
examUnits: [Diversity in living world]
streams: [NEET, MHTCET]
topics:
  - key: monera-and-protista
    name: Kingdoms, Monera and Protista
    remedy: |-
      Students classify by common name and so put blue-green algae among plants or slime moulds among fungi. Ask first whether the cell has a nucleus, then whether the body is unicellular, and only then how it feeds. For each protist group learn the cell covering and the flagella.
  - key: fungi
    name: Fungi
    remedy: |-
      Conidia, ascospores and basidiospores are often confused. Make a table of the four classes with the type of hypha, the asexual spore and the sexual spore, and mark whether each spore forms inside or outside its parent structure.
  - key: viruses-and-lichens
    name: Viruses, viroids, prions and lichens
    remedy: |-
      The usual mistake is to give a viroid a protein coat or a virus both DNA and RNA. Sort the agents by composition: a virus has protein and one kind of nucleic acid, a viroid is RNA alone, and a prion is protein alone.
note: |-
  ### Five kingdoms

  Whittaker (1969) used cell structure, body organisation, nutrition, reproduction and phylogeny.

  **Monera** holds all prokaryotes. Archaebacteria survive extreme habitats because of their distinct walls. Cyanobacteria photosynthesise, and some fix nitrogen in heterocysts. Mycoplasmas have no wall.

  **Protista** holds unicellular eukaryotes:

  - Diatoms have overlapping silica walls.
  - Dinoflagellates have cellulose plates and two flagella.
  - Euglenoids have a protein-rich pellicle.
  - Slime moulds form a saprophytic plasmodium.
  - Protozoans are amoeboid, flagellated, ciliated or spore-forming.

  ### Fungi

  Fungi are heterotrophs with chitinous walls. Their sexual cycle runs through **plasmogamy, karyogamy and meiosis**. Phycomycetes have coenocytic hyphae; the other classes are septate. Ascospores form inside an ascus, whereas basidiospores form outside a basidium. Deuteromycetes have no known sexual stage.

  ### Outside the five kingdoms

  Viruses, viroids and prions are acellular. A **lichen** is a partnership of an alga, which makes food, and a fungus, which provides shelter, water and minerals.
formulas:
  - key: five-kingdoms
    name: Five kingdoms
    expression: 'Whittaker''s kingdoms are Monera, Protista, Fungi, Plantae and Animalia.'
    note: 'Only Monera is prokaryotic. Viruses and lichens are not placed in the scheme.'
  - key: archaebacteria
    name: Archaebacteria
    expression: 'Halophiles live in salty places, thermoacidophiles in hot springs and methanogens in marshes.'
    note: 'Methanogens also live in the gut of ruminants.'
  - key: diatoms
    name: Diatoms
    expression: 'Diatoms have silica walls made of two overlapping halves.'
    note: 'They are the chief producers of the oceans and leave diatomaceous earth.'
  - key: sexual-spores-of-fungi
    name: Sexual spores of fungi
    expression: 'Ascospores are endogenous and basidiospores are exogenous.'
    note: 'Conidia are exogenous too, but are asexual.'
  - key: dikaryon
    name: Dikaryon
    expression: 'A dikaryotic cell has two unfused haploid nuclei.'
    note: 'This $n+n$ stage lies between plasmogamy and karyogamy in ascomycetes and basidiomycetes.'
  - key: viroids-and-prions
    name: Viroids and prions
    expression: 'A viroid is free RNA, and a prion is an abnormally folded protein.'
    note: 'They cause potato spindle tuber disease and mad cow disease, respectively.'
questions:
  - key: wall-less-prokaryote
    topic: monera-and-protista
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which prokaryote naturally lacks a cell wall?
    options:
      - '*Rhizobium*'
      - '*Mycoplasma*'
      - '*Methanobacterium*'
      - '*Anabaena*'
    answer: 'B'
    solution: |-
      Mycoplasmas have no cell wall. Archaebacteria such as *Methanobacterium* do have one, although its structure differs from that of eubacteria.
  - key: pond-organism
    topic: monera-and-protista
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A unicellular pond organism has a flexible protein-rich covering and two unequal flagella. It photosynthesises in light and feeds on other organisms in the dark. To which group does it belong?
    options:
      - 'Sporozoans'
      - 'Dinoflagellates'
      - 'Euglenoids'
      - 'Chrysophytes'
    answer: 'C'
    solution: |-
      A pellicle, one long and one short flagellum, and a switch between autotrophy and heterotrophy identify a euglenoid. Dinoflagellates also have two flagella but are covered by stiff cellulose plates.
  - key: fungal-sexual-cycle
    topic: fungi
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In the life cycle of a mushroom, which event ends the dikaryotic phase?
    options:
      - 'Fusion of two vegetative protoplasts'
      - 'Fragmentation of the septate mycelium'
      - 'Fusion of two nuclei in the basidium'
      - 'Germination of a haploid basidiospore'
    answer: 'C'
    solution: |-
      Plasmogamy starts the $n+n$ phase. Karyogamy in the basidium ends it by producing a diploid nucleus, which then undergoes meiosis.
  - key: lichen-partners
    topic: viruses-and-lichens
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** In a lichen, the mycobiont makes food for the phycobiont.

      **Statement II:** Lichens are useful pollution indicators because they fail to grow in heavily polluted air.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'D'
    solution: |-
      The phycobiont (alga) makes food and the mycobiont (fungus) supplies shelter, water and minerals, so I reverses their roles. Lichens are sensitive to air pollution, so II is correct.
  - key: match-fungi
    topic: fungi
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each fungus with its class.

      | Fungus | Class |
      | --- | --- |
      | P. *Albugo* | 1. Deuteromycetes |
      | Q. *Claviceps* | 2. Phycomycetes |
      | R. *Ustilago* | 3. Ascomycetes |
      | S. *Colletotrichum* | 4. Basidiomycetes |
    options:
      - 'P-2, Q-3, R-4, S-1'
      - 'P-2, Q-4, R-3, S-1'
      - 'P-1, Q-3, R-4, S-2'
      - 'P-1, Q-4, R-3, S-2'
    answer: 'A'
    solution: |-
      *Albugo*, a parasite of mustard, is a phycomycete. *Claviceps* is a sac fungus, the smut *Ustilago* is a basidiomycete, and *Colletotrichum* is listed among the imperfect fungi.
  - key: enzyme-treated-agents
    topic: viruses-and-lichens
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Purified infectious agent X contains no protein and is destroyed by ribonuclease. Agent Y contains no nucleic acid. Which diseases could X and Y cause, respectively?
    options:
      - 'Mad cow disease and potato spindle tuber disease'
      - 'Potato spindle tuber disease and mad cow disease'
      - 'Tobacco mosaic disease and mad cow disease'
      - 'Potato spindle tuber disease and smallpox'
    answer: 'B'
    solution: |-
      X is RNA without a coat, a viroid, as in potato spindle tuber disease. Y is a prion, as in mad cow disease. Tobacco mosaic virus has RNA too, but it has a protein capsid.
  - key: microbial-statements
    topic: monera-and-protista
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which statements are correct?

      I. The spores of slime moulds lack true walls.

      II. Chemosynthetic bacteria obtain energy by oxidising inorganic substances.

      III. Whittaker's system places *Chlorella* and *Amoeba* in one kingdom.

      IV. The organisms that cause red tides have overlapping silica shells.
    options:
      - 'II and III only'
      - 'I and II only'
      - 'II, III and IV only'
      - 'III and IV only'
    answer: 'A'
    solution: |-
      Chemosynthetic bacteria oxidise substances such as ammonia and nitrite (II). Protista brought together unicellular eukaryotes such as *Chlorella* and *Amoeba* (III). Slime mould spores have true walls, and red tides are caused by dinoflagellates with cellulose plates.
  - key: three-fungal-isolates
    topic: fungi
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three fungi are cultured.

      P has aseptate hyphae, non-motile spores inside sporangia, and zygospores.

      Q has septate hyphae, exogenous asexual spores and endogenous sexual spores.

      R has septate hyphae, a long dikaryotic phase and exogenous sexual spores, but no sex organs.

      Which could be P, Q and R, respectively?
    options:
      - '*Rhizopus*, *Agaricus*, *Claviceps*'
      - '*Penicillium*, *Neurospora*, *Ustilago*'
      - '*Rhizopus*, *Neurospora*, *Agaricus*'
      - '*Mucor*, *Puccinia*, *Aspergillus*'
    answer: 'C'
    solution: |-
      Coenocytic hyphae and zygospores make P a phycomycete (*Rhizopus* or *Mucor*). Conidia with ascospores make Q an ascomycete (*Neurospora*). Exogenous sexual spores are basidiospores, so R is a basidiomycete (*Agaricus*). *Penicillium* is septate and cannot be P.

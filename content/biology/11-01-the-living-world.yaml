name: The Living World
class: 11
examUnits: [Diversity in living world]
streams: [NEET, MHTCET]
topics:
  - key: nomenclature
    name: Diversity and nomenclature
    remedy: |-
      Students capitalise the specific epithet or treat the author's name as a third part of the binomial. Check a name in order: capital initial for the genus, small initial for the epithet, both in italics, and the abbreviated author in upright type. A shared epithet alone shows no relationship.
  - key: taxonomic-categories
    name: Taxonomic categories
    remedy: |-
      The usual slip is to swap order and family, or to think that higher taxa share more characters. Write out the seven ranks for human, housefly, mango and wheat, and use the endings: -aceae and -idae mark families, while -ales marks a plant order.
note: |-
  ### Naming organisms

  About 1.7 to 1.8 million species have been described. **Taxonomy** covers characterisation, identification, classification and nomenclature. **Systematics** also considers evolutionary relationships.

  Linnaeus's **binomial system** gives each species a generic name and a specific epithet. Both are Latinised and are printed in italics, or underlined separately in handwriting. Only the generic name begins with a capital letter.

  ### The hierarchy

  From the lowest rank upwards: species, genus, family, order, class, phylum (division in plants) and kingdom. A **category** is a rank; a **taxon** is an actual group at any rank. Higher taxa hold more organisms, which share fewer characters.

  ### Examples to learn

  Each line gives the genus, family, order and class.

  - Human: *Homo*, Hominidae, Primata, Mammalia.
  - Housefly: *Musca*, Muscidae, Diptera, Insecta.
  - Mango: *Mangifera*, Anacardiaceae, Sapindales, Dicotyledonae.
  - Wheat: *Triticum*, Poaceae, Poales, Monocotyledonae.

  Two organisms that share a taxon at one rank also share every taxon above it.
formulas:
  - key: binomial-name
    name: Binomial name
    expression: 'A scientific name is a generic name followed by a specific epithet.'
    note: 'Only the generic name takes a capital initial, as in *Mangifera indica*.'
  - key: codes-of-nomenclature
    name: Codes of nomenclature
    expression: 'Plant names follow the ICBN and animal names follow the ICZN.'
    note: 'The codes ensure that each species has one accepted name worldwide.'
  - key: taxonomic-hierarchy
    name: Taxonomic hierarchy
    expression: 'The ranks ascend as species, genus, family, order, class, phylum and kingdom.'
    note: 'Division replaces phylum in plants. Shared characters decrease upwards.'
  - key: taxon
    name: Taxon
    expression: 'A taxon is a group of organisms at any rank of classification.'
    note: 'Animals, mammals and dogs are taxa at different ranks.'
  - key: systematics
    name: Systematics
    expression: 'Systematics studies the diversity of organisms and their evolutionary relationships.'
    note: 'It includes identification, nomenclature and classification.'
  - key: order-carnivora
    name: Order Carnivora
    expression: 'Carnivora includes the families Felidae and Canidae.'
    note: '*Panthera* (lion, tiger, leopard) and *Felis* (cats) both belong to Felidae.'
questions:
  - key: author-abbreviation
    topic: nomenclature
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In the name *Pisum sativum* Linn., what does 'Linn.' identify?
    options:
      - 'The region where the species was first found'
      - 'The author who first described the species'
      - 'The herbarium that preserves the specimen'
      - 'The cultivated variety within the species'
    answer: 'B'
    solution: |-
      The abbreviated name after the specific epithet is that of the author who first described the species, here Linnaeus. It is not a variety name and is not italicised.
  - key: handwritten-label
    topic: nomenclature
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A student writes the scientific name of the leopard by hand as 'Panthera Pardus', with one continuous underline. Which correction makes the label follow the rules?
    options:
      - 'Use a small initial for the second word and keep the continuous underline'
      - 'Keep the capital initials of both words and underline the words separately'
      - 'Use a small initial for the second word and underline the words separately'
      - 'Use a small initial for the first word and underline the words separately'
    answer: 'C'
    solution: |-
      The generic name keeps its capital, while the specific epithet starts with a small letter. In handwriting the two words are underlined separately, so both changes are needed.
  - key: scope-of-systematics
    topic: nomenclature
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** Systematics takes account of evolutionary relationships among organisms.

      **Statement II:** A word taken from an Indian language cannot be used in a scientific name, even if it is Latinised.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'C'
    solution: |-
      Evolutionary relationships are part of systematics, so I is correct. Scientific names are Latinised whatever their origin, so II is incorrect.
  - key: same-rank-pair
    topic: taxonomic-categories
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which two taxa have the same rank?
    options:
      - 'Primata and Anacardiaceae'
      - 'Diptera and Sapindales'
      - 'Insecta and Angiospermae'
      - 'Muscidae and Poales'
    answer: 'B'
    solution: |-
      Diptera and Sapindales are both orders. Muscidae and Anacardiaceae are families, Poales and Primata are orders, Insecta is a class and Angiospermae is a division.
  - key: tiger-and-dog
    topic: taxonomic-categories
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the lowest category at which a tiger and a dog are placed in the same taxon?
    options:
      - 'Genus'
      - 'Class'
      - 'Family'
      - 'Order'
    answer: 'D'
    solution: |-
      The tiger belongs to Felidae and the dog to Canidae. These families meet in the order Carnivora. They also share the class Mammalia, but that is a higher category.
  - key: match-taxa-to-ranks
    topic: taxonomic-categories
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each taxon with its category.

      | Taxon | Category |
      | --- | --- |
      | P. Polymoniales | 1. Genus |
      | Q. Convolvulaceae | 2. Family |
      | R. *Petunia* | 3. Class |
      | S. Dicotyledonae | 4. Order |
    options:
      - 'P-4, Q-2, R-1, S-3'
      - 'P-2, Q-4, R-3, S-1'
      - 'P-4, Q-2, R-3, S-1'
      - 'P-2, Q-4, R-1, S-3'
    answer: 'A'
    solution: |-
      Polymoniales is an order that includes the families Convolvulaceae and Solanaceae. *Petunia* is a genus of Solanaceae, and Dicotyledonae is a class. The ending -ales marks an order and -aceae a family.
  - key: three-binomials
    topic: nomenclature
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Three trees are named *Tamarindus indica* (P), *Ficus religiosa* (Q) and *Azadirachta indica* (R). A fourth is *Ficus benghalensis* (S). Which conclusion follows from the names alone?
    options:
      - 'P and R belong to the same species'
      - 'P and R belong to the same genus'
      - 'Q and S are varieties of one species'
      - 'Q and S belong to the same family'
    answer: 'D'
    solution: |-
      Q and S are different species of the genus *Ficus*, so they share every higher taxon, including the family. P and R only share an epithet, which may be reused in unrelated genera.
  - key: count-taxa-in-collection
    topic: taxonomic-categories
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A collection has one specimen each of potato, brinjal, *Datura*, mango, wheat, lion, tiger and domestic cat. How many genera and families, respectively, does it represent?
    options:
      - '6 and 4'
      - '6 and 5'
      - '7 and 5'
      - '5 and 4'
    answer: 'A'
    solution: |-
      The genera are *Solanum* (potato, brinjal), *Datura*, *Mangifera*, *Triticum*, *Panthera* (lion, tiger) and *Felis*: six. The families are Solanaceae, Anacardiaceae, Poaceae and Felidae: four. The cat shares a family with the lion, but not a genus.
  - key: nested-taxa-deduction
    topic: taxonomic-categories
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Species P and Q are in the same family but different genera. Q and R are in the same class but different orders. R and S are in the same genus. Which statements must be true?

      I. P and S are in the same phylum or division.

      II. P and S are in different families.

      III. Q and S are in the same order.

      IV. The four species represent exactly three genera.
    options:
      - 'I and II only'
      - 'II, III and IV only'
      - 'I and IV only'
      - 'I, II and IV only'
    answer: 'D'
    solution: |-
      P and Q share a family and therefore an order. R and S share a genus and lie in a different order, so III is false and II is true. Both orders are in one class, so I is true. P and Q provide two genera and R with S provides a third, so IV is true.

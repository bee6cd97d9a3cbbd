name: Biomolecules
class: 12
examUnits: [Biomolecules]
streams: [JEE, NEET, MHTCET]
topics:
  - key: carbohydrates
    name: Carbohydrates
    remedy: |-
      Students decide whether a sugar is reducing by looking for an aldehyde in its name, and confuse anomers with enantiomers. Look for a free hemiacetal carbon: if every anomeric carbon is in a glycosidic link, the sugar is non-reducing. Anomers differ at that carbon alone.
  - key: proteins
    name: Amino acids and proteins
    remedy: |-
      It is a common error to think that denaturation breaks peptide bonds, or that a peptide reads the same in both directions. Denaturation leaves the sequence intact. Write peptides from the free amino end, and list every ionisable group before finding a charge.
  - key: nucleic-acids
    name: Nucleic acids and vitamins
    remedy: |-
      Students mix up nucleosides with nucleotides, and bases with base pairs. A nucleotide is base, sugar and phosphate, and each pair uses two nucleotides. Learn each vitamin together with its solubility and deficiency disease.
note: |-
  ### Carbohydrates

  Glucose is an aldohexose and fructose a ketohexose; both are reducing. Bromine water oxidises glucose to gluconic acid, and nitric acid to saccharic acid. Its cyclic forms are **anomers**, differing at C-1.

  - Sucrose joins the anomeric carbons of glucose and fructose and is non-reducing.
  - Maltose (two glucose units) and lactose (galactose and glucose) are reducing.
  - Starch and glycogen have $\alpha$ links; cellulose has $\beta$ links.

  ### Proteins

  Amino acids exist as **zwitterions**, and all the common ones except glycine are chiral. The sequence is the primary structure. Hydrogen bonds hold helices and sheets. Denaturation destroys the folding but not the sequence.

  ### Nucleic acids

  Phosphodiester links join the nucleotides. DNA has deoxyribose and thymine; RNA has ribose and uracil. A pairs with T through two hydrogen bonds, and G with C through three.

  ### Vitamins

  A, D, E and K are fat-soluble. The B group and C are water-soluble and, except for $\mathrm{B_{12}}$, are not stored.
formulas:
  - key: glucose-with-bromine-water
    name: Glucose with bromine water
    expression: '$$\ce{RCHO ->[Br2][H2O] RCOOH}$$'
    note: 'R is $\ce{HOCH2(CHOH)4}$, and the product is gluconic acid. Fructose does not react.'
  - key: inversion-of-sucrose
    name: Inversion of sucrose
    expression: '$$\text{sucrose} \to \text{glucose} + \text{fructose}$$'
    note: 'On hydrolysis the rotation changes from positive to negative, because the laevorotation of fructose outweighs the dextrorotation of glucose.'
  - key: number-of-stereoisomers
    name: Number of stereoisomers
    expression: '$$N = 2^n$$'
    note: 'For $n$ chiral centres in a chain with unlike ends. An open-chain aldohexose has four centres.'
  - key: zwitterion
    name: Zwitterion
    expression: '$$\mathrm{H_3\overset{+}{N}{-}CHR{-}COO^-}$$'
    note: 'The main form of an amino acid with a neutral side chain R, in the solid and near its isoelectric point.'
  - key: peptide-bonds-in-a-chain
    name: Peptide bonds in a chain
    expression: '$$N_{\text{bonds}} = n-1$$'
    note: 'For a linear peptide of $n$ residues. Hydrolysis uses one water molecule per bond.'
  - key: base-pairing
    name: Base pairing
    expression: '$$n_A = n_T,\quad n_G = n_C$$'
    note: 'Each $n$ counts one kind of base in double-stranded DNA. It need not hold for a single strand.'
questions:
  - key: stored-vitamin
    topic: nucleic-acids
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which vitamin is fat-soluble?
    options:
      - 'Thiamine'
      - 'Vitamin C'
      - 'Vitamin K'
      - 'Riboflavin'
    answer: 'C'
    solution: |-
      Vitamins A, D, E and K are fat-soluble. Vitamin C and the B vitamins thiamine and riboflavin dissolve in water.
  - key: distinguish-glucose-and-fructose
    topic: carbohydrates
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which reagent reacts with glucose but not with fructose?
    options:
      - 'Fehling''s solution'
      - 'Hydroxylamine'
      - 'Tollens'' reagent'
      - 'Bromine water'
    answer: 'D'
    solution: |-
      Bromine water oxidises aldoses only. The alkaline Tollens' and Fehling's reagents isomerise fructose to aldoses and so react with both, and both sugars form oximes.
  - key: heating-an-enzyme
    topic: proteins
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An enzyme loses its activity after a minute in boiling water. Which feature of it is unchanged?
    options:
      - 'Its sequence of amino acids'
      - 'The coiling of its helices'
      - 'The shape of its active site'
      - 'The overall folding of its chain'
    answer: 'A'
    solution: |-
      Heat disrupts the weak interactions that hold the secondary and tertiary structures. The covalent peptide bonds, and so the sequence, survive.
  - key: hydrogen-bonds-in-dna
    topic: nucleic-acids
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A piece of double-stranded DNA has 40 base pairs and contains 14 adenine bases in all. How many hydrogen bonds join its base pairs?
    answer: '106'
    solution: |-
      There are 14 A-T pairs and 26 G-C pairs, so there are $14\times2+26\times3 = 106$ hydrogen bonds.
  - key: match-glycosidic-links
    topic: carbohydrates
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each carbohydrate with its glycosidic link.

      | Carbohydrate | Link |
      | --- | --- |
      | P. Amylose | I. $\beta$-1,4 between glucose units |
      | Q. Cellulose | II. Between two anomeric carbons |
      | R. Lactose | III. $\alpha$-1,4 between glucose units |
      | S. Sucrose | IV. $\beta$-1,4 from galactose |
    options:
      - 'P-III, Q-IV, R-I, S-II'
      - 'P-III, Q-I, R-IV, S-II'
      - 'P-III, Q-I, R-II, S-IV'
      - 'P-I, Q-III, R-IV, S-II'
    answer: 'B'
    solution: |-
      Amylose and cellulose are glucose chains with $\alpha$ and $\beta$ links respectively. Lactose joins C-1 of galactose to C-4 of glucose. Sucrose joins C-1 of glucose to C-2 of fructose, both anomeric.
  - key: peptide-charge
    topic: proteins
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      What is the net charge on the main form of the linear peptide Lys-Gly-Asp-Lys at pH 1?
    options:
      - '$+3$'
      - '$+6$'
      - '$+1$'
      - '$+2$'
    answer: 'A'
    solution: |-
      At pH 1 the terminal amino group and both lysine side chains are protonated, and both carboxyl groups are neutral. The peptide nitrogens are not basic. The charge would be $+1$ near pH 7.
  - key: count-peptide-sequences
    topic: proteins
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A linear peptide of molar mass 445 g/mol contains only glycine (75 g/mol) and alanine (89 g/mol). Complete hydrolysis of 4.45 g of it gives 5.53 g of amino acids. How many different sequences fit these data? Ignore stereoisomers.
    options:
      - '42'
      - '21'
      - '15'
      - '35'
    answer: 'B'
    solution: |-
      0.010 mol of peptide takes up 1.08 g, or 0.060 mol, of water, so it has six peptide bonds and seven residues. Then $75g+89(7-g) = 553$ gives five glycines and two alanines. The alanines can be placed in $\binom72 = 21$ ways.
  - key: extent-of-inversion
    topic: carbohydrates
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A sucrose solution is hydrolysed at constant volume. Take the specific rotations as $+66.5^\circ$ for sucrose (342 g/mol), $+52.5^\circ$ for glucose and $-92.5^\circ$ for fructose (180 g/mol each). Each sugar contributes its specific rotation times its mass concentration. What percentage of the sucrose has reacted when the solution shows no rotation?
    options:
      - '62%'
      - '24%'
      - '50%'
      - '76%'
    answer: 'D'
    solution: |-
      Start with one mole and let a fraction $x$ react. Zero rotation needs $342\times66.5(1-x) = 180\times40.0\,x$. So $x = 22743/29943 = 0.76$. Applying the specific rotations to moles instead of masses gives 62%.
  - key: milk-sugar-hydrolysis
    topic: carbohydrates
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      The enzyme lactase hydrolyses the sugar in milk. Which monosaccharides are released?
    options:
      - 'Fructose and glucose'
      - 'Ribose and glucose'
      - 'Galactose and glucose'
      - 'Galactose and fructose'
    answer: 'C'
    solution: |-
      Lactose is made of one galactose and one glucose unit. Glucose and fructose come from sucrose.
  - key: bleeding-gums
    topic: nucleic-acids
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      A person who has eaten no fresh fruit or vegetables for months develops scurvy. Which substance is lacking?
    options:
      - 'Ascorbic acid'
      - 'Riboflavin'
      - 'Pyridoxine'
      - 'Glutamic acid'
    answer: 'A'
    solution: |-
      Scurvy is caused by a lack of vitamin C, ascorbic acid. It is water-soluble and must be eaten regularly.
  - key: amino-acid-without-rotation
    topic: proteins
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      Which amino acid has no chiral carbon atom?
    options:
      - 'Valine'
      - 'Glycine'
      - 'Serine'
      - 'Alanine'
    answer: 'B'
    solution: |-
      The alpha carbon of glycine, $\ce{H2NCH2COOH}$, carries two hydrogen atoms. In the others it has four different groups.
  - key: identify-nucleic-acid-unit
    topic: nucleic-acids
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      Complete hydrolysis of a small molecule gives only uracil and ribose. What is the molecule?
    options:
      - 'A nucleoside of DNA'
      - 'A nucleotide of RNA'
      - 'A nucleotide of DNA'
      - 'A nucleoside of RNA'
    answer: 'D'
    solution: |-
      A base joined to a sugar, with no phosphate, is a nucleoside. Uracil and ribose belong to RNA.

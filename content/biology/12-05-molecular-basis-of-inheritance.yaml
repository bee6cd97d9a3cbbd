name: Molecular Basis of Inheritance
class: 12
examUnits: [Genetics and evolution]
streams: [NEET, MHTCET]
topics:
  - key: dna-and-replication
    name: DNA structure and replication
    remedy: |-
      Students confuse bases with base pairs and lose track of old strands in density experiments. Write down which one the question counts before calculating. In replication, the two original strands always survive, so one heavy duplex gives exactly two hybrid molecules however many rounds follow in light medium.
  - key: gene-expression
    name: Transcription, genetic code and translation
    remedy: |-
      Most errors come from ignoring strand direction or from counting the stop codon as an amino acid. Label both ends of every strand, then write the mRNA in the $5'$ to $3'$ direction: it matches the coding strand, with U for T. Mark off triplets from AUG and stop before the first in-frame UAA, UAG or UGA.
  - key: regulation-and-genomics
    name: Gene regulation, genome and fingerprinting
    remedy: |-
      Students think that lactose binds the operator or that the i gene makes the inducer. The i gene makes a repressor, which binds the operator unless the inducer inactivates it. For any mutant, ask in turn whether a working repressor is made, whether it can bind and whether it can be released.
note: |-
  ### DNA

  The strands are antiparallel, with A paired to T and G to C. Base pairs lie 0.34 nm apart. Hershey and Chase showed that DNA is the genetic material, and Meselson and Stahl showed that replication is **semiconservative**.

  ### Transcription

  RNA polymerase binds the promoter and builds RNA from $5'$ to $3'$. The RNA matches the **coding strand**, with U for T. Eukaryotic hnRNA is capped, spliced and given a poly-A tail.

  ### The code and translation

  The code is triplet, degenerate, unambiguous and nearly universal. **AUG** starts translation; **UAA, UAG and UGA** stop it. Charged tRNAs pair with codons in an antiparallel direction, and ribosomal RNA catalyses the peptide bond. Inserting or deleting one or two bases shifts the reading frame.

  ### Regulation and genomes

  In the lac operon, the inducer inactivates a repressor and frees the operator. DNA fingerprinting compares variable numbers of tandem repeats.
formulas:
  - key: chargaffs-rule
    name: 'Chargaff''s rule'
    expression: 'In double-stranded DNA, adenine equals thymine and guanine equals cytosine.'
    note: 'The rule need not hold for one strand or for RNA.'
  - key: helix-dimensions
    name: Helix dimensions
    expression: 'One turn of the DNA helix is 3.4 nm long and has about ten base pairs.'
    note: 'Length equals the number of base pairs multiplied by 0.34 nm.'
  - key: nucleosome
    name: Nucleosome
    expression: 'A typical nucleosome has about 200 base pairs of DNA and a histone octamer.'
    note: 'Histones are rich in the basic amino acids lysine and arginine.'
  - key: eukaryotic-rna-polymerases
    name: Eukaryotic RNA polymerases
    expression: 'Polymerase I makes the larger rRNAs, II makes hnRNA, and III makes tRNA and 5S rRNA.'
    note: 'Bacteria use one RNA polymerase for all kinds of RNA.'
  - key: genetic-code
    name: Genetic code
    expression: 'Of the 64 codons, 61 specify amino acids and three are stop signals.'
    note: 'AUG codes for methionine and starts translation; UAA, UAG and UGA stop it.'
  - key: rna-processing
    name: RNA processing
    expression: 'Eukaryotic hnRNA is capped, tailed and spliced before it leaves the nucleus.'
    note: 'The methyl guanosine cap is at the $5''$ end and the poly-A tail at the $3''$ end.'
  - key: lac-operon
    name: Lac operon
    expression: 'The z, y and a genes encode beta-galactosidase, permease and transacetylase.'
    note: 'The i gene encodes the repressor, which the inducer inactivates.'
questions:
  - key: base-percentage
    topic: dna-and-replication
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a sample of double-stranded DNA, 18% of the bases are cytosine. What percentage are adenine?
    options:
      - '18%'
      - '32%'
      - '36%'
      - '64%'
    answer: 'B'
    solution: |-
      Guanine equals cytosine, so together they make up 36%. Adenine and thymine share the other 64% equally, giving 32% each.
  - key: labelled-phage-fractions
    topic: dna-and-replication
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Phages labelled with both $\ce{^{32}P}$ and $\ce{^{35}S}$ briefly infect unlabelled bacteria. The mixture is agitated in a blender and centrifuged. Where is most of each label found?
    options:
      - 'Both phosphorus and sulphur in the bacterial pellet'
      - 'Sulphur in the pellet and phosphorus in the supernatant'
      - 'Phosphorus in the pellet and sulphur in the supernatant'
      - 'Both phosphorus and sulphur in the supernatant'
    answer: 'C'
    solution: |-
      Phosphorus labels DNA, which enters the bacteria and sediments with them. Sulphur labels the protein coats, which are shaken off and stay in the supernatant.
  - key: density-after-transfer
    topic: dna-and-replication
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Bacteria with fully $\ce{^{15}N}$-labelled DNA replicate twice in $\ce{^{14}N}$ medium and then once more in $\ce{^{15}N}$ medium. What is the ratio of heavy to hybrid to light DNA molecules?
    options:
      - '1 : 3 : 0'
      - '0 : 1 : 3'
      - '1 : 2 : 1'
      - '1 : 1 : 0'
    answer: 'A'
    solution: |-
      After two rounds, one duplex has become four, with 2 heavy and 6 light strands. In the last round each strand gains a heavy partner, giving 2 heavy and 6 hybrid molecules. The ratio 0 : 1 : 3 would follow three rounds in light medium.
  - key: termination-codon
    topic: gene-expression
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which codon signals the end of translation in the standard genetic code?
    options:
      - 'UAC'
      - 'AUG'
      - 'UGA'
      - 'UGG'
    answer: 'C'
    solution: |-
      The stop codons are UAA, UAG and UGA. UGG codes for tryptophan, AUG for methionine and UAC for tyrosine.
  - key: enzyme-for-hnrna
    topic: gene-expression
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which enzyme makes the precursor of mRNA in a eukaryotic nucleus?
    options:
      - 'RNA polymerase III'
      - 'DNA polymerase I'
      - 'RNA polymerase I'
      - 'RNA polymerase II'
    answer: 'D'
    solution: |-
      RNA polymerase II makes hnRNA, the precursor of mRNA. Polymerase I makes the larger rRNAs, and polymerase III makes tRNA and 5S rRNA.
  - key: polymerase-binding-site
    topic: gene-expression
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      To which part of a transcription unit does RNA polymerase bind to start transcription?
    options:
      - 'Promoter'
      - 'First intron'
      - 'Terminator'
      - 'Start codon'
    answer: 'A'
    solution: |-
      RNA polymerase binds the promoter, upstream of the structural gene. The start codon is a signal for translation, not transcription.
  - key: several-codons-one-amino-acid
    topic: gene-expression
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      GGU, GGC, GGA and GGG all code for glycine. Which property of the genetic code does this show?
    options:
      - 'It is degenerate'
      - 'It is overlapping'
      - 'It is ambiguous'
      - 'It is universal'
    answer: 'A'
    solution: |-
      Several codons for one amino acid make the code degenerate. An ambiguous code would have one codon specifying several amino acids.
  - key: adapter-molecule
    topic: gene-expression
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which molecule both reads a codon and carries the matching amino acid?
    options:
      - 'Transfer RNA'
      - 'Ribosomal RNA'
      - 'Small nuclear RNA'
      - 'Messenger RNA'
    answer: 'A'
    solution: |-
      Transfer RNA is the adapter. Its anticodon pairs with the codon, and its acceptor end carries the amino acid.
  - key: rna-from-coding-strand
    topic: gene-expression
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Part of a coding strand reads $5'$-GATTCAGCT-$3'$. What is the sequence of the RNA made from this region?
    options:
      - '$5''$-CUAAGUCGA-$3''$'
      - '$5''$-UCGACUUAG-$3''$'
      - '$5''$-AGCUGAAUC-$3''$'
      - '$5''$-GAUUCAGCU-$3''$'
    answer: 'D'
    solution: |-
      RNA is complementary to the template strand, so it has the same sequence and direction as the coding strand, with U in place of T. Taking the complement treats the coding strand as the template.
  - key: processing-of-transcript
    topic: gene-expression
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which set of changes converts hnRNA into mature mRNA?
    options:
      - 'Cap at the $5''$ end, tail at the $3''$ end, introns removed'
      - 'Cap at the $5''$ end, tail at the $3''$ end, exons removed'
      - 'Cap at the $3''$ end, tail at the $5''$ end, exons removed'
      - 'Cap at the $3''$ end, tail at the $5''$ end, introns removed'
    answer: 'A'
    solution: |-
      Methyl guanosine triphosphate caps the $5'$ end, and adenylate residues are added at the $3'$ end. Splicing removes the introns and joins the exons.
  - key: polymerase-without-sigma
    topic: gene-expression
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A bacterial RNA polymerase preparation lacks the sigma factor. Which step is most directly affected?
    options:
      - 'Adding nucleotides to a growing RNA'
      - 'Starting transcription at the promoter'
      - 'Joining the RNA to a small ribosomal subunit'
      - 'Releasing the RNA at the terminator'
    answer: 'B'
    solution: |-
      Sigma is the initiation factor that lets the polymerase recognise a promoter. The core enzyme carries out elongation, and the rho factor assists termination.
  - key: peptide-bond-catalyst
    topic: gene-expression
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which component of a bacterial ribosome catalyses the formation of peptide bonds?
    options:
      - 'A protein of the small subunit'
      - 'An RNA of the large subunit'
      - 'An RNA of the small subunit'
      - 'A protein of the large subunit'
    answer: 'B'
    solution: |-
      The 23S rRNA of the large subunit is a ribozyme that forms the peptide bond. The small subunit binds the mRNA.
  - key: length-of-reading-frame
    topic: gene-expression
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An mRNA has 273 nucleotides from the first base of its start codon to the last base of its stop codon. How many amino acids are joined when it is translated once?
    options:
      - '89'
      - '90'
      - '91'
      - '273'
    answer: 'B'
    solution: |-
      There are $273/3=91$ codons. The start codon adds methionine, but the stop codon adds nothing, so 90 amino acids are joined.
  - key: anticodon-direction
    topic: gene-expression
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which anticodon pairs with the codon $5'$-UGC-$3'$ by standard base pairing?
    options:
      - '$5''$-ACG-$3''$'
      - '$5''$-UGC-$3''$'
      - '$5''$-GCA-$3''$'
      - '$5''$-CGU-$3''$'
    answer: 'C'
    solution: |-
      Pairing is antiparallel, so the anticodon is $3'$-ACG-$5'$. Written from its $5'$ end, this is GCA. Writing the complement without reversing it is the usual mistake.
  - key: least-disruptive-mutation
    topic: gene-expression
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Each of these mutations occurs near the start of a long coding sequence. Which one leaves the reading frame of the later codons unchanged?
    options:
      - 'Insertion of a single base'
      - 'Deletion of two adjacent bases'
      - 'Deletion of six adjacent bases'
      - 'Insertion of four adjacent bases'
    answer: 'C'
    solution: |-
      The frame is kept when the number of bases gained or lost is a multiple of three. Losing six shortens the protein by two amino acids, whereas the smaller changes shift every later codon.
  - key: coupled-expression
    topic: gene-expression
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** In bacteria, translation of an mRNA can begin before its transcription ends.

      **Reason:** Bacterial mRNA needs no processing and is made in the compartment that contains the ribosomes.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'A'
    solution: |-
      With no nuclear envelope and no need for splicing, ribosomes can bind the $5'$ end of an mRNA while the rest is still being made. The reason explains the assertion.
  - key: find-reading-frame
    topic: gene-expression
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The short mRNA below is translated from its first AUG. How many amino acids does the peptide contain?

      $5'$-CCAUGGUAAGCUUCUGACG-$3'$
    options:
      - '2'
      - '4'
      - '5'
      - '6'
    answer: 'B'
    solution: |-
      From the first AUG, the codons are AUG, GUA, AGC, UUC and the stop codon UGA, giving four amino acids. The letters UAA also occur earlier, but they straddle two codons and are not read as a stop.
  - key: match-expression-signals
    topic: gene-expression
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each component with its role.

      | Component | Role |
      | --- | --- |
      | P. Rho factor | 1. Ends translation |
      | Q. Release factor | 2. Ends transcription |
      | R. Aminoacyl-tRNA synthetase | 3. Removes introns |
      | S. Spliceosome | 4. Charges tRNA |
    options:
      - 'P-2, Q-1, R-3, S-4'
      - 'P-1, Q-2, R-3, S-4'
      - 'P-2, Q-1, R-4, S-3'
      - 'P-1, Q-2, R-4, S-3'
    answer: 'C'
    solution: |-
      Rho terminates bacterial transcription, whereas a release factor binds a stop codon and ends translation. A synthetase attaches an amino acid to its tRNA, and the spliceosome removes introns.
  - key: peptide-from-template
    topic: gene-expression
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A template strand reads $5'$-TTAGAACCACAT-$3'$. Which peptide does its transcript encode?

      Use these codons: AUG, Met; UGG, Trp; UUC, Phe; AAU, Asn; CUU and UUA, Leu; GGU, Gly; GUA, Val; GAA, Glu; CCA, Pro; CAU, His; UAA, stop.
    options:
      - 'Leu-Glu-Pro-His'
      - 'Asn-Leu-Gly-Val'
      - 'Met-Trp-Phe'
      - 'Phe-Trp-Met'
    answer: 'C'
    solution: |-
      The template is read from its $3'$ end: TAC, ACC, AAG, ATT. The mRNA is AUG, UGG, UUC, UAA, which gives Met-Trp-Phe. Complementing the template without reversing it gives Asn-Leu-Gly-Val.
  - key: protein-from-split-gene
    topic: gene-expression
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A primary transcript of 2100 nucleotides has two introns, of 450 and 600 nucleotides. Its exons include 90 untranslated nucleotides before the start codon and 150 after the stop codon. How many peptide bonds form when the mature mRNA is translated once?
    options:
      - '268'
      - '269'
      - '270'
      - '348'
    answer: 'A'
    solution: |-
      The exons total $2100-1050=1050$ nucleotides. Removing 240 untranslated nucleotides leaves 810, or 270 codons. One is the stop codon, so 269 amino acids are joined by 268 peptide bonds.
  - key: duplex-from-rna-composition
    topic: gene-expression
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      An unprocessed RNA contains 32% adenine, 18% uracil, 30% guanine and 20% cytosine. What is the percentage of thymine in its template strand and in the double-stranded DNA of the transcribed region, respectively?
    options:
      - '18% and 50%'
      - '32% and 25%'
      - '18% and 25%'
      - '32% and 50%'
    answer: 'B'
    solution: |-
      Thymine in the template pairs with adenine in the RNA, so it is 32%. In the coding strand, thymine matches the RNA's uracil, at 18%. The duplex has the mean of its two strands, 25%, not their sum.
  - key: altered-charged-trna
    topic: gene-expression
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A tRNA for serine is artificially charged with glycine, with its anticodon unchanged. It is added to a cell-free translation system and is used by the ribosomes. What does this tRNA insert?
    options:
      - 'Glycine at glycine codons'
      - 'Serine at glycine codons'
      - 'Glycine at serine codons'
      - 'Serine at serine codons'
    answer: 'C'
    solution: |-
      The ribosome checks the pairing of codon and anticodon, not the attached amino acid. The tRNA still reads serine codons but delivers the glycine that it carries. Accurate translation therefore depends on correct charging.
  - key: template-point-mutation
    topic: gene-expression
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A gene encodes a chain of 150 amino acids. The template triplet for codon 61 changes from $3'$-ACC-$5'$ to $3'$-ACT-$5'$. Counting the start codon as codon 1, what does the mutant gene produce?
    options:
      - 'A chain of 60 amino acids'
      - 'A chain of 61 amino acids'
      - 'A full-length chain with one substitution'
      - 'A full-length chain with no change'
    answer: 'A'
    solution: |-
      The mRNA codon changes from UGG to UGA, a stop codon. Translation ends after codon 60, because the stop codon adds no amino acid.
  - key: random-copolymer
    topic: gene-expression
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A synthetic RNA contains U and A in random order in the ratio 3 : 1. Its codons mean: UUU, Phe; UUA, Leu; UAU, Tyr; AUU and AUA, Ile; AAU, Asn; AAA, Lys; UAA, stop. Among the codons that specify an amino acid, what fraction specify isoleucine (Ile)?
    options:
      - '$\frac{3}{16}$'
      - '$\frac{9}{61}$'
      - '$\frac{2}{7}$'
      - '$\frac{12}{61}$'
    answer: 'D'
    solution: |-
      AUU has probability $\frac14\times\frac34\times\frac34=\frac9{64}$ and AUA has $\frac3{64}$, together $\frac{12}{64}$. The stop codon UAA has $\frac3{64}$, leaving $\frac{61}{64}$ for amino acids. The fraction is $\frac{12}{61}$. Keeping the stop codon in the total gives $\frac3{16}$.
  - key: insertion-with-deletion
    topic: gene-expression
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An mRNA encodes 100 amino acids; its bases are numbered from the A of the start codon. In a mutant, one base is inserted between bases 30 and 31, and the original base 60 is deleted. No new stop codon arises. What are the length of the mutant chain and the greatest number of amino acids that can differ from normal?
    options:
      - '100 amino acids; 90 differ'
      - '99 amino acids; 30 differ'
      - '100 amino acids; 2 differ'
      - '100 amino acids; 10 differ'
    answer: 'D'
    solution: |-
      Bases 1 to 30 form codons 1 to 10, which are unchanged. The inserted base and original bases 31 to 59 form 30 bases, or ten shifted codons. Original base 61 again begins codon 21, so the frame is restored. The length stays 100, and at most ten amino acids differ.
  - key: decode-repeating-rnas
    topic: gene-expression
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      In a cell-free system, ribosomes can start at any base of a synthetic RNA. Three repeating RNAs give chains that contain these amino acids, listed alphabetically.

      | Repeat | Amino acids |
      | --- | --- |
      | GU | Cys, Val |
      | GGU | Gly, Trp, Val |
      | GUU | Cys, Leu, Val |

      If each triplet has only one meaning, what follows from these results alone?
    options:
      - 'UGU is Val, and Cys has at least two codons'
      - 'GUG is Val, and Cys has at least two codons'
      - 'UGU is Cys, and Val has at least two codons'
      - 'GUG is Cys, and Val has at least two codons'
    answer: 'C'
    solution: |-
      Repeating GU contains GUG and UGU, while repeating GGU contains GGU, GUG and UGG. They share only GUG and only Val, so GUG is Val and UGU is Cys. Repeating GUU contains GUU, UUG and UGU. It gives Val without containing GUG, so Val has a second codon. UGU alone accounts for all the Cys.
  - key: retained-intron
    topic: gene-expression
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A gene has two exons. From the start codon, exon 1 supplies 120 coding nucleotides; exon 2 supplies 183, including the stop codon. A splicing mutation leaves the 90-nucleotide intron in the mRNA. The only stop triplets in the intron are UAA at its bases 14 to 16 and UGA at its bases 31 to 33. How many amino acids are in the normal and mutant chains, respectively?
    options:
      - '100 and 44'
      - '101 and 51'
      - '100 and 130'
      - '100 and 50'
    answer: 'D'
    solution: |-
      The normal mRNA has $303/3=101$ codons, giving 100 amino acids. Exon 1 is exactly 40 codons, so codons in the intron begin at its bases 1, 4, 7 and so on. Base 14 does not begin a codon, but base 31 does. Ten intron codons are read before that stop, giving $40+10=50$ amino acids.
  - key: mutant-anticodon
    topic: gene-expression
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A bacterial gene encodes 200 amino acids and ends with the stop codon UAA. A mutation changes its codon 80 from CAG (glutamine) to UAG. A second mutation changes the anticodon of one of the cell's several tyrosine tRNAs from $5'$-GUA-$3'$ to $5'$-CUA-$3'$, without affecting its charging. What is the longest chain that the double mutant can make from this gene?
    options:
      - '200 amino acids, with tyrosine at position 80'
      - '200 amino acids, with glutamine at position 80'
      - '79 amino acids, ending just before position 80'
      - 'More than 200 amino acids, with tyrosine at position 201'
    answer: 'A'
    solution: |-
      Read antiparallel, the new anticodon pairs with $5'$-UAG-$3'$. The tRNA still carries tyrosine, so it can insert tyrosine at codon 80 and let translation continue. It does not pair with UAA, so the chain ends normally after 200 amino acids.
  - key: role-of-inducer
    topic: regulation-and-genomics
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How does the inducer switch on the lac operon?
    options:
      - 'It binds the i gene and stops synthesis of the repressor'
      - 'It binds the repressor, which then leaves the operator'
      - 'It binds the operator and pushes the repressor away'
      - 'It binds the promoter and attracts RNA polymerase'
    answer: 'B'
    solution: |-
      The inducer binds and inactivates the repressor protein, so RNA polymerase can transcribe the structural genes. It does not bind DNA, and the i gene is expressed all the time.
  - key: tandem-repeat-parentage
    topic: regulation-and-genomics
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      At one VNTR locus, a mother has alleles with 7 and 12 repeats, and her child has 9 and 12. At a second locus, the mother has 5 and 8, and the child has 5 and 14. Ignoring mutation, which profile (first locus; second locus) could be the father's?
    options:
      - '9 and 12; 5 and 8'
      - '12 and 15; 5 and 14'
      - '7 and 12; 8 and 14'
      - '9 and 15; 6 and 14'
    answer: 'D'
    solution: |-
      The mother supplied the alleles with 12 and 5 repeats. The father must therefore have 9 at the first locus and 14 at the second. Sharing the child's maternal alleles is no evidence of paternity.
  - key: lac-mutant-strains
    topic: regulation-and-genomics
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Strain P of *E. coli* makes a lac repressor that cannot bind the operator. Strain Q makes one that binds the operator but cannot bind the inducer. With no glucose present, when does each strain make large amounts of beta-galactosidase?
    options:
      - 'P with or without lactose; Q only with lactose'
      - 'Q with or without lactose; P only with lactose'
      - 'Q with or without lactose; P in neither case'
      - 'P with or without lactose; Q in neither case'
    answer: 'D'
    solution: |-
      In P the operator is never blocked, so the operon is always transcribed. In Q the inducer cannot release the repressor, so the operon stays off even when lactose is present.

name: Aldehydes, Ketones and Carboxylic Acids
class: 12
examUnits: [Organic compounds containing oxygen]
streams: [JEE, NEET, MHTCET]
topics:
  - key: carbonyl-reactions
    name: Reactions of aldehydes and ketones
    remedy: |-
      Students pick a named reaction from the reagent without checking the substrate. Mark the alpha hydrogens first: with them, dilute alkali gives an aldol; without them, concentrated alkali gives the Cannizzaro reaction of an aldehyde. In identification problems, turn each test into one structural fact and count the carbons after every step.
  - key: preparation
    name: Preparation of aldehydes and ketones
    remedy: |-
      The usual error is to choose a reagent that goes past the aldehyde. Learn the controlled ones with their substrates: Rosenmund for acyl chlorides, Stephen or DIBAL-H for nitriles, Etard for methylarenes and PCC for alcohols. Count the nitrile carbon as part of the product.
  - key: acids
    name: Carboxylic acids
    remedy: |-
      Students compare acids by the substituent alone and forget its distance from the carboxyl group. Judge the stability of the anion from the kind, number and position of the withdrawing groups. In sequences, note that $\ce{CO2}$ with a Grignard reagent adds a carbon and soda lime removes one.
note: |-
  ### Nucleophilic addition

  Aldehydes are more reactive than ketones, and alkyl compounds more than aryl ones. $\ce{HCN}$ gives cyanohydrins, alcohols give acetals, and ammonia derivatives give oximes and hydrazones.

  ### Tests

  - **2,4-DNP:** aldehydes and ketones.
  - **Tollens':** aldehydes, including aromatic ones.
  - **Fehling's:** aliphatic aldehydes.
  - **Iodoform:** ethanal, methyl ketones and alcohols that oxidise to them.

  ### Reduction

  $\ce{NaBH4}$ gives the alcohol. Clemmensen (acidic) and Wolff-Kishner (basic) reductions turn $\ce{C=O}$ into $\ce{CH2}$; choose the one that the other groups can survive.

  ### With alkali

  In the **aldol** reaction the alpha carbon of one molecule bonds to the carbonyl carbon of another, and heating removes water. Aldehydes with no alpha hydrogen disproportionate instead (**Cannizzaro**); in a mixture, methanal is the one oxidised.

  ### Carboxylic acids

  They release $\ce{CO2}$ from $\ce{NaHCO3}$. Nearby electron-withdrawing groups strengthen them. Halogen with red phosphorus substitutes at the alpha carbon. $\ce{LiAlH4}$ reduces them, but $\ce{NaBH4}$ does not.
formulas:
  - key: rosenmund-reduction
    name: Rosenmund reduction
    expression: '$$\ce{RCOCl + H2 -> RCHO + HCl}$$'
    note: 'Over palladium on barium sulphate, which stops the reduction at the aldehyde.'
  - key: cyanohydrin-formation
    name: Cyanohydrin formation
    expression: '$$\ce{R2CO + HCN -> R2C(OH)CN}$$'
    note: 'Catalysed by base. Hydrolysis gives a 2-hydroxy acid with one more carbon than the carbonyl compound.'
  - key: carbonyl-to-methylene
    name: Carbonyl to methylene
    expression: '$$\ce{R2C=O -> R2CH2}$$'
    note: 'With zinc amalgam and $\ce{HCl}$ (Clemmensen), or hydrazine and then hot $\ce{KOH}$ in glycol (Wolff-Kishner).'
  - key: aldol-condensation
    name: Aldol condensation
    expression: '$$\begin{gathered}\ce{2CH3CHO ->}\\ \ce{CH3CH=CHCHO + H2O}\end{gathered}$$'
    note: 'With dilute alkali and heat. One partner needs alpha hydrogens.'
  - key: cannizzaro-reaction
    name: Cannizzaro reaction
    expression: '$$\begin{gathered}\ce{2ArCHO + OH- ->}\\ \ce{ArCH2OH + ArCOO-}\end{gathered}$$'
    note: 'With concentrated alkali, for aldehydes that have no alpha hydrogen.'
  - key: iodoform-reaction
    name: Iodoform reaction
    expression: '$$\ce{RCOCH3 -> RCOO- + CHI3}$$'
    note: 'Each mole of methyl ketone uses three of iodine and four of hydroxide and gives a yellow precipitate.'
  - key: hell-volhard-zelinsky-reaction
    name: Hell-Volhard-Zelinsky reaction
    expression: '$$\ce{RCH2COOH -> RCHXCOOH}$$'
    note: 'With chlorine or bromine and red phosphorus, then water. The acid needs an alpha hydrogen.'
questions:
  - key: silver-mirror
    topic: carbonyl-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which compound gives a silver mirror with Tollens' reagent?
    options:
      - 'Pentanal'
      - 'Pentan-1-ol'
      - 'Pentan-2-one'
      - 'Pentanoic acid'
    answer: 'A'
    solution: |-
      An aldehyde is easily oxidised and reduces the silver complex to the metal. The ketone, alcohol and acid do not.
  - key: hydroxylamine-product
    topic: carbonyl-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What kind of compound forms when cyclopentanone reacts with $\ce{NH2OH}$ in weak acid?
    options:
      - 'An oxime'
      - 'A hydrazone'
      - 'A cyanohydrin'
      - 'A semicarbazone'
    answer: 'A'
    solution: |-
      Hydroxylamine adds to the carbonyl group and water is lost, leaving the $\ce{C=N-OH}$ group of an oxime.
  - key: borohydride-reduction
    topic: carbonyl-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What does $\ce{NaBH4}$ convert hexan-3-one into?
    options:
      - 'Hex-3-ene'
      - 'Hexane'
      - 'Hexan-1-ol'
      - 'Hexan-3-ol'
    answer: 'D'
    solution: |-
      Hydride adds to the carbonyl carbon, so a ketone becomes the secondary alcohol. Removing the oxygen altogether needs a Clemmensen or Wolff-Kishner reduction.
  - key: cyanohydrin-mechanism
    topic: carbonyl-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What type of reaction occurs between propanal and $\ce{HCN}$ with a trace of base?
    options:
      - 'Electrophilic addition'
      - 'Free-radical addition'
      - 'Nucleophilic addition'
      - 'Nucleophilic substitution'
    answer: 'C'
    solution: |-
      Cyanide, a nucleophile, attacks the electron-poor carbonyl carbon, and the oxygen is then protonated. No group leaves.
  - key: clemmensen-reagents
    topic: carbonyl-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which reagents are used in the Clemmensen reduction?
    options:
      - 'Tin(II) chloride and concentrated $\ce{HCl}$'
      - 'Zinc amalgam and concentrated $\ce{HCl}$'
      - 'Hydrazine and $\ce{KOH}$ in hot glycol'
      - 'Hydrogen and palladium on $\ce{BaSO4}$'
    answer: 'B'
    solution: |-
      Zinc amalgam with concentrated hydrochloric acid reduces $\ce{C=O}$ to $\ce{CH2}$. Hydrazine with alkali does the same in the Wolff-Kishner reduction.
  - key: addition-reactivity-order
    topic: carbonyl-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Arrange these in decreasing order of reactivity towards nucleophilic addition.

      P: butanone

      Q: methanal

      R: benzophenone

      S: propanal
    options:
      - 'R > P > S > Q'
      - 'S > Q > P > R'
      - 'Q > S > P > R'
      - 'Q > S > R > P'
    answer: 'C'
    solution: |-
      Each alkyl group adds crowding and reduces the positive charge on the carbonyl carbon. The two phenyl groups of benzophenone also donate by resonance, making it the least reactive.
  - key: distinguish-aryl-ketones
    topic: carbonyl-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which reagent distinguishes $\ce{C6H5COCH2CH3}$ from $\ce{CH3C6H4COCH3}$ by giving a precipitate with only one of them?
    options:
      - '2,4-Dinitrophenylhydrazine'
      - 'Ammoniacal silver nitrate'
      - 'Warm Fehling''s solution'
      - 'Iodine and aqueous $\ce{NaOH}$'
    answer: 'D'
    solution: |-
      Only the second is a methyl ketone, so only it gives yellow iodoform. Both react with 2,4-dinitrophenylhydrazine, and neither reduces the silver or copper reagent.
  - key: concentrated-alkali-substrate
    topic: carbonyl-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which aldehyde gives an alcohol and a carboxylate salt as its main products with concentrated $\ce{KOH}$?
    options:
      - '3,3-Dimethylbutanal'
      - '4-Methylbenzaldehyde'
      - '2-Phenylethanal'
      - '3-Phenylpropanal'
    answer: 'B'
    solution: |-
      The Cannizzaro reaction is typical of aldehydes with no alpha hydrogen. The other three have a $\ce{CH2}$ group next to $\ce{CHO}$ and undergo aldol reactions.
  - key: grignard-with-ketone
    topic: carbonyl-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Butanone reacts with ethylmagnesium bromide, followed by water. What is the product?
    options:
      - 'Hexan-3-ol'
      - '2-Methylpentan-2-ol'
      - '3-Methylpentan-2-ol'
      - '3-Methylpentan-3-ol'
    answer: 'D'
    solution: |-
      The carbonyl carbon already has a methyl and an ethyl group and gains a second ethyl group, giving $\ce{(C2H5)2C(OH)CH3}$.
  - key: cyanohydrin-hydrolysis
    topic: carbonyl-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Butanal is treated with $\ce{HCN}$, and the product is hydrolysed with dilute acid. What forms?
    options:
      - '3-Hydroxypentanoic acid'
      - '2-Hydroxypentanoic acid'
      - '2-Hydroxybutanoic acid'
      - '2-Oxopentanoic acid'
    answer: 'B'
    solution: |-
      The cyanohydrin is $\ce{C3H7CH(OH)CN}$. Its nitrile carbon becomes the carboxyl carbon, so the acid has five carbons with $\ce{OH}$ on C-2.
  - key: crossed-aldol-product
    topic: carbonyl-reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      What is the crossed condensation product when benzaldehyde is warmed with butanal in dilute $\ce{NaOH}$?
    options:
      - '$\ce{C6H5CH=C(CH3)CH2CHO}$'
      - '$\ce{C6H5CH=C(C2H5)CHO}$'
      - '$\ce{C6H5CH=CHCH2CH2CHO}$'
      - '$\ce{C6H5CH=CHCOC2H5}$'
    answer: 'B'
    solution: |-
      The alpha carbon of butanal attacks the carbonyl carbon of benzaldehyde, and water is lost. That alpha carbon keeps both its $\ce{CHO}$ and its ethyl group.
  - key: crossed-cannizzaro
    topic: carbonyl-reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      4-Chlorobenzaldehyde is warmed with excess methanal in concentrated $\ce{NaOH}$. What are the main products of the crossed reaction?
    options:
      - 'Sodium 4-chlorobenzoate and methanol'
      - '4-Chlorobenzyl alcohol and methanol'
      - '4-Hydroxybenzyl alcohol and sodium methanoate'
      - '4-Chlorobenzyl alcohol and sodium methanoate'
    answer: 'D'
    solution: |-
      Hydroxide adds to the more reactive methanal, which then passes a hydride to the aromatic aldehyde. Methanal is oxidised and its partner reduced. The aryl chloride is unaffected.
  - key: count-iodoform-positive
    topic: carbonyl-reactions
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many of these give a yellow precipitate with iodine and aqueous $\ce{NaOH}$?

      Ethanal, propanal, butan-2-ol, pentan-3-one, acetophenone, ethanoic acid, methanol, 3-methylbutan-2-one
    answer: '4'
    solution: |-
      Ethanal, acetophenone and 3-methylbutan-2-one have $\ce{CH3CO}$ joined to H or C, and butan-2-ol is oxidised to such a ketone. Ethanoic acid only forms its salt.
  - key: identify-from-three-tests
    topic: carbonyl-reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A compound $\ce{C6H12O}$ forms an oxime but gives neither the Tollens' nor the iodoform test. Wolff-Kishner reduction converts it into 2-methylpentane. What is it?
    options:
      - 'Hexan-3-one'
      - '2-Methylpentanal'
      - '2-Methylpentan-3-one'
      - '4-Methylpentan-2-one'
    answer: 'C'
    solution: |-
      The tests show a ketone that is not a methyl ketone. On the 2-methylpentane skeleton, only C-3 can be such a carbonyl carbon. Hexan-3-one would give hexane.
  - key: acidity-and-oxime-formation
    topic: carbonyl-reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      **Assertion:** A ketone forms its oxime more slowly in strongly acidic solution than at about pH 4.5.

      **Reason:** Protonation of the carbonyl oxygen makes the carbonyl carbon more electrophilic.
    options:
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is false, but the reason is true'
      - 'Both are true, and the reason correctly explains the assertion'
      - 'The assertion is true, but the reason is false'
    answer: 'A'
    solution: |-
      Protonation does activate the carbonyl group, but that would speed the reaction up. It slows in strong acid because hydroxylamine is protonated and loses its nucleophilic lone pair.
  - key: precursor-of-cyclic-enone
    topic: carbonyl-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which compound gives 4,4-dimethylcyclohex-2-en-1-one when heated with dilute $\ce{NaOH}$?
    options:
      - '2,2-Dimethyl-5-oxohexanal'
      - '4,4-Dimethyl-5-oxohexanal'
      - '3,3-Dimethyl-5-oxohexanal'
      - '2,2-Dimethyl-4-oxohexanal'
    answer: 'A'
    solution: |-
      Undo the aldol condensation at the double bond: C-3 of the ring becomes $\ce{CHO}$ and C-2 becomes the methyl group of a ketone. The carbon with two methyl groups is then next to $\ce{CHO}$, giving 2,2-dimethyl-5-oxohexanal. Its 4,4-dimethyl isomer would put both methyl groups on C-6 of the ring.
  - key: two-carbonyl-sequence
    topic: carbonyl-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      4-Acetylbenzaldehyde is treated with one equivalent of ethane-1,2-diol and dry acid. The main product is heated with hydrazine and $\ce{KOH}$, and then warmed with aqueous acid. What is the final product?
    options:
      - '4-Methylacetophenone'
      - '1-Ethyl-4-methylbenzene'
      - '4-Ethylbenzaldehyde'
      - '4-(1-Hydroxyethyl)benzaldehyde'
    answer: 'C'
    solution: |-
      The aldehyde group is more reactive than the ketone, so it forms the cyclic acetal. This survives the alkaline Wolff-Kishner reduction, which turns $\ce{COCH3}$ into $\ce{CH2CH3}$. Aqueous acid then restores the aldehyde. Protecting the ketone instead would lead to 4-methylacetophenone.
  - key: deuterium-exchange
    topic: carbonyl-reactions
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      2,4-Dimethylcyclohexanone is left in a large excess of $\ce{D2O}$ containing $\ce{NaOD}$ until exchange is complete. It is then reduced with $\ce{NaBD4}$ and washed thoroughly with $\ce{H2O}$. How many deuterium atoms does each molecule of the alcohol contain?
    answer: '4'
    solution: |-
      The three alpha hydrogens, one on C-2 and two on C-6, exchange through the enolate. Reduction puts a fourth deuterium on C-1. Any deuterium on oxygen is washed out by water.
  - key: trace-back-condensation
    topic: carbonyl-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      One mole of a ketone X condenses with at most two moles of benzaldehyde in warm dilute alkali, losing two moles of water and giving $\ce{C19H16O}$. What is X?
    options:
      - '2-Methylcyclobutanone'
      - 'Pentan-3-one'
      - 'Cyclopentanone'
      - 'Cyclohexanone'
    answer: 'C'
    solution: |-
      Adding two $\ce{H2O}$ to the product and removing two $\ce{C7H6O}$ leaves $\ce{C5H8O}$. Each condensation needs two hydrogens on one alpha carbon, so X has $\ce{CH2}$ on both sides of the carbonyl. Cyclopentanone fits; its isomer 2-methylcyclobutanone can condense only once.
  - key: reduction-stereochemistry
    topic: carbonyl-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Pentan-2-one and one pure enantiomer of 3-methylpentan-2-one are separately reduced with $\ce{NaBH4}$, without enolisation. What does each give, respectively?
    options:
      - 'One enantiomer; two diastereomers'
      - 'A racemic mixture; a meso compound'
      - 'A racemic mixture; a racemic mixture'
      - 'A racemic mixture; two diastereomers'
    answer: 'D'
    solution: |-
      Hydride attacks either face of the planar carbonyl group. Achiral pentan-2-one gives equal amounts of two enantiomers. In the chiral ketone C-3 is unchanged while C-2 takes either configuration, so the products are diastereomers.
  - key: count-aldol-stereoisomers
    topic: carbonyl-reactions
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      A mixture of ethanal and butanal is treated with cold dilute alkali. How many different 3-hydroxy aldehydes, counting stereoisomers separately, can form by joining two molecules?
    answer: '12'
    solution: |-
      Either aldehyde can be the enolate and either the acceptor, giving four structures. The two from the ethanal enolate have one chiral centre each, so two stereoisomers each. The two from the butanal enolate have two unlike chiral centres, so four each. The total is $2+2+4+4 = 12$.
  - key: methanal-consumed
    topic: carbonyl-reactions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Propanal is warmed with excess methanal and concentrated alkali until no aldehyde group remains in the product. How many moles of methanal does one mole of propanal use, and what is the product?
    options:
      - 'Three; $\ce{CH3C(CH2OH)2COO-}$'
      - 'Three; $\ce{CH3C(CH2OH)3}$'
      - 'Two; $\ce{CH3C(CH2OH)3}$'
      - 'Four; $\ce{C(CH2OH)4}$'
    answer: 'B'
    solution: |-
      Propanal has two alpha hydrogens, so two aldol additions give $\ce{CH3C(CH2OH)2CHO}$. This has no alpha hydrogen, and a third methanal reduces it in a crossed Cannizzaro reaction to the triol, itself becoming methanoate.
  - key: ring-opening-and-closure
    topic: carbonyl-reactions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Reductive ozonolysis of a hydrocarbon X gives only Y, $\ce{C9H16O2}$, which takes up no deuterium from dilute $\ce{NaOD}$ in $\ce{D2O}$. Y is treated with concentrated $\ce{NaOH}$ and then warmed with acid to give Z, a cyclic isomer of Y that reacts with neither 2,4-DNP nor $\ce{NaHCO3}$. What can X be, and how many atoms form the ring of Z?
    options:
      - '3,3,4,4-Tetramethylcyclopentene; six'
      - '3,3,5,5-Tetramethylcyclopentene; five'
      - '3,3,4,4-Tetramethylcyclopentene; five'
      - '3,3,5,5-Tetramethylcyclopentene; six'
    answer: 'D'
    solution: |-
      No exchange means that Y has no alpha hydrogen, so both carbons beside the double bond of X carry two methyl groups. Y is 2,2,4,4-tetramethylpentanedial. An internal Cannizzaro reaction turns one end into carboxylate and the other into $\ce{CH2OH}$. In warm acid these form a cyclic ester, whose ring has five carbon atoms and one oxygen atom. Forgetting the oxygen gives five.
  - key: labelled-cannizzaro
    topic: carbonyl-reactions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The labelled compound $\ce{C6H5COCDO}$ is warmed with concentrated $\ce{NaOH}$ in ordinary water, and the mixture is then acidified. What is the main product?
    options:
      - 'One enantiomer of $\ce{C6H5CD(OH)COOH}$'
      - 'Racemic $\ce{C6H5CD(OH)COOH}$'
      - 'Racemic $\ce{C6H5COCHDOH}$'
      - 'Racemic $\ce{C6H5CH(OH)COOH}$'
    answer: 'B'
    solution: |-
      With no alpha hydrogen, the compound undergoes an internal Cannizzaro reaction. Hydroxide adds to the more reactive aldehyde carbon, which passes its deuterium directly to the ketone carbon, not through the solvent. Either face of the ketone can receive it, so the labelled hydroxy acid is racemic.
  - key: enone-reaction-sequence
    topic: carbonyl-reactions
    type: multi
    difficulty: 5
    mode: standard
    stem: |-
      Propanone is heated with $\ce{Ba(OH)2}$ and dehydrated to P, $\ce{C6H10O}$. With $\ce{NaOCl}$ and then acid, P gives chloroform and Q. Hydrogen over palladium converts Q into R. Which statements are correct? Select all that apply.
    options:
      - 'Reductive ozonolysis of Q gives propanone as one product'
      - 'R has one chiral centre and is formed as a racemic mixture'
      - 'Heating the sodium salt of R with soda lime gives 2-methylpropane'
      - 'P exists as a pair of geometrical isomers about its double bond'
    answer: 'A, C'
    solution: |-
      P is $\ce{(CH3)2C=CHCOCH3}$; two methyl groups on one alkene carbon rule out geometrical isomers. The haloform reaction leaves the double bond alone, so Q is $\ce{(CH3)2C=CHCOOH}$, which gives propanone on ozonolysis. R is achiral 3-methylbutanoic acid, and decarboxylation gives 2-methylpropane.
  - key: acyl-chloride-reduction
    topic: preparation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the main product when butanoyl chloride reacts with hydrogen over poisoned palladium on barium sulphate?
    options:
      - 'Butanal'
      - 'Butanone'
      - '1-Chlorobutane'
      - 'Butan-1-ol'
    answer: 'A'
    solution: |-
      This is the Rosenmund reduction. Chlorine is replaced by hydrogen, and the poisoned catalyst does not reduce the aldehyde further.
  - key: unsaturated-nitrile-reduction
    topic: preparation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which reagent, followed by water, converts pent-4-enenitrile into pent-4-enal?
    options:
      - 'DIBAL-H at low temperature'
      - 'Excess $\ce{LiAlH4}$ in dry ether'
      - '$\ce{CH3MgBr}$ in dry ether'
      - 'Hydrogen over heated nickel'
    answer: 'A'
    solution: |-
      DIBAL-H reduces the nitrile only to the imine, which water hydrolyses to the aldehyde, and it leaves the alkene alone. $\ce{LiAlH4}$ and hydrogen give amines, and the Grignard reagent gives a ketone.
  - key: routes-to-aryl-ketone
    topic: preparation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which route does **not** give $\ce{C6H5COCH2CH3}$ as its main product?
    options:
      - '$\ce{C6H5COCl}$ with $\ce{(C2H5)2Cd}$ in a dry solvent'
      - 'Benzene with $\ce{C2H5COCl}$ and anhydrous $\ce{AlCl3}$'
      - '$\ce{C6H5COOCH3}$ with excess $\ce{C2H5MgBr}$, then water'
      - '$\ce{C6H5CN}$ with $\ce{C2H5MgBr}$ in ether, then aqueous acid'
    answer: 'C'
    solution: |-
      The ketone formed from the ester reacts at once with more Grignard reagent to give a tertiary alcohol. The nitrile gives the ketone only on hydrolysis, the cadmium reagent does not attack ketones, and acylation of benzene gives the ketone directly.
  - key: halogenated-acid-strength
    topic: acids
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which is the strongest acid?
    options:
      - '3-Fluoropropanoic acid'
      - '2-Fluoropropanoic acid'
      - '3-Bromopropanoic acid'
      - '2-Methylpropanoic acid'
    answer: 'B'
    solution: |-
      Inductive withdrawal stabilises the carboxylate ion. It is greatest for the most electronegative atom in the position nearest the carboxyl group.
  - key: carboxylation-then-bromination
    topic: acids
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      2-Bromopropane is treated with magnesium in dry ether, then $\ce{CO2}$, then acid. The product is treated with bromine and red phosphorus, then water. What forms?
    options:
      - '3-Bromo-2-methylpropanoic acid'
      - '2-Bromobutanoic acid'
      - '2-Bromopropanoic acid'
      - '2-Bromo-2-methylpropanoic acid'
    answer: 'D'
    solution: |-
      Carboxylation puts $\ce{COOH}$ where bromine was, giving 2-methylpropanoic acid. The Hell-Volhard-Zelinsky reaction then replaces its one alpha hydrogen.
  - key: labelled-esterification
    topic: acids
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      An acid X, $\ce{C4H6O4}$, loses $\ce{CO2}$ on gentle heating to give an acid Y. Y is esterified with $\ce{CH3{}^{18}OH}$ and an acid catalyst. What is X, and where does the labelled oxygen end up?
    options:
      - 'Butanedioic acid; in the ester'
      - 'Butanedioic acid; in the water'
      - '2-Methylpropanedioic acid; in the ester'
      - '2-Methylpropanedioic acid; in the water'
    answer: 'C'
    solution: |-
      Two carboxyl groups on one carbon allow easy decarboxylation, here to propanoic acid; butanedioic acid loses water instead. In esterification the alcohol's oxygen attacks the carbonyl carbon and the acid's $\ce{OH}$ leaves as water, so the label stays in the ester.

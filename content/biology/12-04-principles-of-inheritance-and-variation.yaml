name: Principles of Inheritance and Variation
class: 12
examUnits: [Genetics and evolution]
streams: [NEET, MHTCET]
topics:
  - key: mendelian-inheritance
    name: Mendelian inheritance and its extensions
    remedy: |-
      Students quote 3 : 1 or 9 : 3 : 3 : 1 without checking the parents' genotypes or the kind of dominance. Solve each gene as its own cross and multiply the probabilities. When a question says 'among the tall plants', divide by that group rather than by all the offspring.
  - key: linkage-and-sex-determination
    name: Linkage and sex determination
    remedy: |-
      Students assume that the double dominant class is always parental and that the male always decides the sex. Identify the parental classes as the two largest in the test cross, and count the rest as recombinants. For each system, ask which parent makes two kinds of gamete.
  - key: genetic-disorders
    name: Pedigrees and genetic disorders
    remedy: |-
      Guessing the mode of inheritance from the number of affected males loses marks. Look for a decisive family: unaffected parents with an affected child show a recessive trait, and affected parents with an unaffected child show a dominant one. Then test X-linkage on fathers and daughters.
note: |-
  ### Mendel's ratios

  Alleles segregate into gametes, and unlinked genes assort independently. Selfing a monohybrid gives **3 : 1**, and selfing a dihybrid gives **9 : 3 : 3 : 1**. A test cross uses a homozygous recessive partner.

  ### Extensions

  - **Incomplete dominance:** the heterozygote is intermediate, as in pink snapdragons.
  - **Codominance:** both alleles show, as in blood group AB.
  - **Pleiotropy:** one gene affects several traits.
  - **Polygenic inheritance:** several genes add up to one trait.

  ### Chromosomes

  Linked genes give more parental than recombinant offspring; one per cent recombination is one map unit. Males are heterogametic in humans and grasshoppers, and females in birds. Male honeybees are haploid.

  ### Disorders

  Haemophilia and colour blindness are X-linked recessive. Sickle-cell anaemia, thalassaemia and phenylketonuria are autosomal recessive. Down's syndrome is trisomy 21, Klinefelter's syndrome is XXY and Turner's syndrome is XO.
formulas:
  - key: monohybrid-ratios
    name: Monohybrid ratios
    expression: 'Selfing a heterozygote gives genotypes in a 1 : 2 : 1 ratio and phenotypes in a 3 : 1 ratio.'
    note: 'With incomplete dominance or codominance, the phenotypes are also 1 : 2 : 1.'
  - key: dihybrid-ratios
    name: Dihybrid ratios
    expression: 'A dihybrid gives 9 : 3 : 3 : 1 on selfing and 1 : 1 : 1 : 1 in a test cross.'
    note: 'This needs complete dominance and independent assortment.'
  - key: kinds-of-gamete
    name: Kinds of gamete
    expression: 'Each heterozygous, independently assorting gene doubles the number of kinds of gamete.'
    note: 'With $n$ such genes there are $2^n$ gametes and, on selfing, $3^n$ genotypes.'
  - key: abo-alleles
    name: ABO alleles
    expression: 'Three alleles give six genotypes and four blood groups.'
    note: '$I^A$ and $I^B$ are codominant, and both are dominant to $i$.'
  - key: recombination-frequency
    name: Recombination frequency
    expression: 'Recombination frequency is the percentage of test-cross offspring that are recombinant.'
    note: 'One per cent is one map unit, and the frequency does not exceed 50 per cent.'
  - key: sex-determination
    name: Sex determination
    expression: 'Males are XY in humans, XO in grasshoppers, ZZ in birds and haploid in honeybees.'
    note: 'In birds the ZW female is the heterogametic sex.'
  - key: aneuploidy
    name: Aneuploidy
    expression: 'Down''s and Klinefelter''s syndromes have 47 chromosomes, and Turner''s syndrome has 45.'
    note: 'They are trisomy 21, XXY and XO, respectively.'
questions:
  - key: test-cross-partner
    topic: mendelian-inheritance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In a test cross, with what is an individual of unknown genotype crossed?
    options:
      - 'A homozygous recessive individual'
      - 'An individual of the same phenotype'
      - 'A homozygous dominant individual'
      - 'A known heterozygous individual'
    answer: 'A'
    solution: |-
      A homozygous recessive partner contributes only recessive alleles, so the offspring directly reveal the gametes of the individual being tested.
  - key: recessive-pea-trait
    topic: mendelian-inheritance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which of these traits of the garden pea is recessive?
    options:
      - 'Inflated pod'
      - 'Yellow seed'
      - 'Axial flower'
      - 'Yellow pod'
    answer: 'D'
    solution: |-
      Green pod colour is dominant to yellow. Seed colour works the other way round: yellow is dominant to green.
  - key: one-gene-many-effects
    topic: mendelian-inheritance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the term for a single gene affecting several different traits?
    options:
      - 'Codominance'
      - 'Polygenic inheritance'
      - 'Pleiotropy'
      - 'Multiple allelism'
    answer: 'C'
    solution: |-
      A pleiotropic gene has several phenotypic effects, as in phenylketonuria. In polygenic inheritance, several genes affect one trait.
  - key: both-antigens-expressed
    topic: mendelian-inheritance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The red cells of a person with genotype $I^AI^B$ carry both A and B antigens. What does this illustrate?
    options:
      - 'Linkage'
      - 'Polygenic inheritance'
      - 'Incomplete dominance'
      - 'Codominance'
    answer: 'D'
    solution: |-
      Both alleles are fully expressed in the heterozygote, which is codominance. Incomplete dominance would give a single intermediate phenotype.
  - key: one-allele-per-gamete
    topic: mendelian-inheritance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which principle states that a gamete receives only one allele of each pair?
    options:
      - 'Law of segregation'
      - 'Principle of linkage'
      - 'Law of independent assortment'
      - 'Law of dominance'
    answer: 'A'
    solution: |-
      The two alleles of a gene separate during gamete formation, which is segregation. Independent assortment concerns the alleles of different genes.
  - key: kinds-of-gamete
    topic: mendelian-inheritance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How many kinds of gamete can a plant of genotype AaBBCcddEe form if the genes assort independently?
    options:
      - '6'
      - '8'
      - '16'
      - '32'
    answer: 'B'
    solution: |-
      Only the three heterozygous genes offer a choice of allele, so there are $2^3=8$ kinds. Counting all five genes gives the wrong value 32.
  - key: pink-with-white-snapdragon
    topic: mendelian-inheritance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A pink-flowered snapdragon is crossed with a white-flowered one. Which offspring are expected?
    options:
      - 'Three-quarters pink and one-quarter white'
      - 'Half pink and half white'
      - 'Half red and half white'
      - 'One-quarter red, half pink and one-quarter white'
    answer: 'B'
    solution: |-
      Pink is Rr and white is rr. The offspring are half Rr (pink) and half rr (white). Red needs an R allele from each parent.
  - key: infer-parents-from-counts
    topic: mendelian-inheritance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A cross between two pea plants gives 152 violet-flowered and 148 white-flowered plants. Violet (V) is dominant. What are the genotypes of the parents?
    options:
      - 'VV and vv'
      - 'VV and Vv'
      - 'Vv and Vv'
      - 'Vv and vv'
    answer: 'D'
    solution: |-
      The ratio is about 1 : 1, which a heterozygote gives with a homozygous recessive. Two heterozygotes would give 3 : 1, and a VV parent would give no white offspring.
  - key: children-of-ab-and-o
    topic: mendelian-inheritance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A woman of blood group AB and a man of blood group O have children. Under ordinary ABO inheritance, which groups are possible?
    options:
      - 'A, B or AB only'
      - 'A, B, AB or O'
      - 'AB or O only'
      - 'A or B only'
    answer: 'D'
    solution: |-
      The mother passes on $I^A$ or $I^B$, and the father always passes on $i$. The children are $I^Ai$ or $I^Bi$, so none has either parent's group.
  - key: continuous-grain-colour
    topic: mendelian-inheritance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      True-breeding dark red and white wheats give an intermediate $F_1$. The $F_2$ shows seven shades, with the middle shade commonest and the extremes rare. What best explains this?
    options:
      - 'One gene with incomplete dominance'
      - 'Several genes with additive effects'
      - 'One gene with several pleiotropic effects'
      - 'One gene with two codominant alleles'
    answer: 'B'
    solution: |-
      Many graded classes with rare extremes indicate polygenic inheritance. One gene with two alleles could give at most three classes in the $F_2$.
  - key: true-breeding-among-tall
    topic: mendelian-inheritance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A heterozygous tall pea plant is selfed and gives 720 tall offspring, along with some dwarfs. About how many of the tall offspring will breed true?
    options:
      - '180'
      - '240'
      - '360'
      - '480'
    answer: 'B'
    solution: |-
      The tall offspring are TT and Tt in the ratio 1 : 2, so one-third of 720, or 240, breed true. One-quarter applies to all the offspring, including the dwarfs.
  - key: unequal-dihybrid-cross
    topic: mendelian-inheritance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In pea, round seed (R) and yellow seed (Y) are dominant and assort independently. What fraction of the seeds from RrYy crossed with Rryy are round and green?
    options:
      - '$\frac{3}{8}$'
      - '$\frac{1}{8}$'
      - '$\frac{3}{16}$'
      - '$\frac{1}{4}$'
    answer: 'A'
    solution: |-
      Rr with Rr gives $\frac34$ round. Yy with yy gives $\frac12$ green. The product is $\frac38$. The value $\frac{3}{16}$ applies only when both parents are dihybrid.
  - key: starch-grain-size
    topic: mendelian-inheritance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In pea, BB seeds are round with large starch grains, Bb seeds are round with intermediate grains, and bb seeds are wrinkled with small grains. Which conclusion follows?
    options:
      - 'Grain size is controlled by three different alleles'
      - 'The B allele is completely dominant for both traits'
      - 'Dominance depends on which phenotype is examined'
      - 'Shape and grain size are controlled by unlinked genes'
    answer: 'C'
    solution: |-
      The heterozygote resembles BB in shape but is intermediate in grain size. The same allele is thus completely dominant for one phenotype and incompletely dominant for the other. Three phenotypes do not require three alleles.
  - key: next-child-blood-group
    topic: mendelian-inheritance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A man of blood group A and a woman of blood group B have a child of group O. What is the probability that their next child is a girl of group AB?
    options:
      - '$\frac{1}{4}$'
      - '$\frac{1}{8}$'
      - '$\frac{1}{16}$'
      - '$\frac{1}{2}$'
    answer: 'B'
    solution: |-
      The group O child shows that the parents are $I^Ai$ and $I^Bi$. Each child has a $\frac14$ chance of group AB and, independently, a $\frac12$ chance of being a girl, giving $\frac18$.
  - key: four-allele-series
    topic: mendelian-inheritance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      An autosomal coat-colour gene in a diploid mammal has four alleles. They form a series in which each is completely dominant to those below it, and each gives a different colour. How many genotypes and phenotypes are possible?
    options:
      - '10 genotypes and 4 phenotypes'
      - '16 genotypes and 10 phenotypes'
      - '10 genotypes and 10 phenotypes'
      - '16 genotypes and 4 phenotypes'
    answer: 'A'
    solution: |-
      There are 4 homozygotes and 6 different heterozygotes, making 10 genotypes. Each heterozygote looks like the homozygote of its higher allele, so there are 4 phenotypes. The value 16 counts each heterozygote twice.
  - key: three-gene-parental-phenotype
    topic: mendelian-inheritance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Three genes assort independently and show complete dominance. In the cross of AaBbCc with AabbCc, what fraction of the offspring differ in phenotype from both parents?
    options:
      - '$\frac{37}{64}$'
      - '$\frac{9}{16}$'
      - '$\frac{23}{32}$'
      - '$\frac{7}{16}$'
    answer: 'D'
    solution: |-
      The chance of resembling the first parent is $\frac34\times\frac12\times\frac34=\frac{9}{32}$, and that of resembling the second is also $\frac{9}{32}$. The rest make up $1-\frac{18}{32}=\frac{7}{16}$. Subtracting only one parent's class gives $\frac{23}{32}$.
  - key: deduce-two-gene-parents
    topic: mendelian-inheritance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In pea, tall (T) and violet flowers (V) are dominant and assort independently. A cross gives 91 tall violet, 29 tall white, 89 dwarf violet and 31 dwarf white plants. What are the genotypes of the parents?
    options:
      - 'TtVv and ttvv'
      - 'TtVv and ttVv'
      - 'TtVv and Ttvv'
      - 'Ttvv and ttVv'
    answer: 'B'
    solution: |-
      Take one gene at a time. Tall to dwarf is 120 : 120, so the parents are Tt and tt. Violet to white is 180 : 60, so both parents are Vv.
  - key: additive-skin-colour
    topic: mendelian-inheritance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a model of skin colour, each of the alleles A, B and C of three unlinked genes adds an equal amount of pigment. What fraction of the children of two AaBbCc parents are expected to have the same shade as their parents?
    options:
      - '$\frac{27}{64}$'
      - '$\frac{1}{8}$'
      - '$\frac{15}{64}$'
      - '$\frac{5}{16}$'
    answer: 'D'
    solution: |-
      The parents have three pigment alleles out of six. A child can inherit any three in $\binom{6}{3}=20$ of 64 equally likely ways, giving $\frac{5}{16}$. The value $\frac18$ counts only the genotype AaBbCc and misses others such as AABbcc.
  - key: mixed-dominance-dihybrid
    topic: mendelian-inheritance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a plant, flower colour is incompletely dominant (red, pink or white), while tall is completely dominant to dwarf. The genes are unlinked. A pink plant heterozygous for height is selfed. How many phenotypes appear, and what fraction of the offspring look like the parent?
    options:
      - 'Four; nine-sixteenths'
      - 'Six; one-quarter'
      - 'Six; three-eighths'
      - 'Nine; one-quarter'
    answer: 'C'
    solution: |-
      Three colours combine with two heights to give six phenotypes. Half the offspring are pink and three-quarters are tall, so $\frac38$ look like the parent. One-quarter is the fraction with the parent's genotype.
  - key: repeated-selfing
    topic: mendelian-inheritance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A Tt pea plant is selfed. All its offspring are selfed, and then all of theirs, making three rounds of selfing. Every plant leaves equally many seeds. What fraction of the final generation is tall?
    options:
      - '$\frac{9}{16}$'
      - '$\frac{7}{16}$'
      - '$\frac{5}{8}$'
      - '$\frac{3}{4}$'
    answer: 'A'
    solution: |-
      Each round halves the heterozygotes, leaving $\frac18$ Tt. The remaining $\frac78$ is equally TT and tt. Tall plants make up $\frac{7}{16}+\frac{2}{16}=\frac{9}{16}$. The value $\frac58$ applies after only two rounds.
  - key: random-cross-of-selected-plants
    topic: mendelian-inheritance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      From the $F_2$ of a dihybrid cross in pea, only the round yellow seeds are sown. Both traits are dominant and the genes are unlinked. The resulting plants are cross-pollinated at random. What fraction of their seeds are expected to be wrinkled and green?
    options:
      - '$\frac{1}{36}$'
      - '$\frac{1}{81}$'
      - '$\frac{1}{16}$'
      - '$\frac{1}{9}$'
    answer: 'B'
    solution: |-
      Among the round plants, $\frac23$ are Rr, so $\frac13$ of gametes carry r. The same holds independently for y, so $\frac19$ of gametes are ry. Two such gametes meet with probability $\frac{1}{81}$. Selfing the plants instead would give $\frac49\times\frac1{16}=\frac1{36}$.
  - key: lethal-allele-dihybrid
    topic: mendelian-inheritance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      In a mouse stock, Yy animals are yellow, yy animals are grey and YY embryos die. At an unlinked gene, straight fur (S) is dominant to wavy fur. Two YySs mice are mated. What is the probability that, of two live-born pups, exactly one is yellow with straight fur?
    options:
      - '$\frac{15}{32}$'
      - '$\frac{1}{2}$'
      - '$\frac{63}{128}$'
      - '$\frac{1}{4}$'
    answer: 'B'
    solution: |-
      Among live pups, $\frac23$ are yellow and $\frac34$ have straight fur, so $\frac12$ have both traits. Either pup may be the one, giving $2\times\frac12\times\frac12=\frac12$. Counting the dead embryos in the total gives $\frac38$ per pup and the wrong value $\frac{15}{32}$.
  - key: evidence-from-test-cross
    topic: mendelian-inheritance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A tall pea plant is picked at random from the tall plants in the $F_2$ of a cross between true-breeding tall and dwarf plants. It is test-crossed, and all three offspring that are grown are tall. What is now the probability that it is heterozygous?
    options:
      - '$\frac{1}{8}$'
      - '$\frac{1}{9}$'
      - '$\frac{1}{5}$'
      - '$\frac{2}{3}$'
    answer: 'C'
    solution: |-
      Before the test, the plant is TT with probability $\frac13$ and Tt with probability $\frac23$. The chance of being Tt and giving three tall offspring is $\frac23\times\frac18=\frac1{12}$. For TT it is $\frac13=\frac4{12}$. The heterozygote accounts for one part in five. Assuming equal starting chances gives $\frac19$.
  - key: blood-groups-over-generations
    topic: mendelian-inheritance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A man of blood group A has a sister of group O, and both his parents are of group A. His wife is of group B, and her parents are of groups AB and O. What is the probability that the couple's first child is of group AB?
    options:
      - '$\frac{1}{6}$'
      - '$\frac{1}{4}$'
      - '$\frac{1}{3}$'
      - '$\frac{3}{8}$'
    answer: 'C'
    solution: |-
      The man's parents are both $I^Ai$. As he is of group A, he is $I^AI^A$ with probability $\frac13$ and $I^Ai$ with probability $\frac23$, so he passes on $I^A$ with probability $\frac13+\frac13=\frac23$. His wife must be $I^Bi$ and passes on $I^B$ with probability $\frac12$. The product is $\frac13$. Assuming that he is certainly heterozygous gives $\frac14$.
  - key: two-genes-one-pigment
    topic: mendelian-inheritance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A flower is purple only if the plant has a dominant allele of each of two unlinked genes, C and P; otherwise it is white. Two true-breeding white lines give an all-purple $F_1$, which is selfed. What fraction of the white $F_2$ plants can give some purple offspring when crossed with a CCpp plant?
    options:
      - '$\frac{1}{7}$'
      - '$\frac{6}{7}$'
      - '$\frac{3}{16}$'
      - '$\frac{3}{7}$'
    answer: 'D'
    solution: |-
      The $F_1$ is CcPp. Of 16 $F_2$ plants, 9 are purple and 7 are white: 3 with C but no P, 3 with P but no C, and 1 ccpp. The CCpp partner supplies C, so the white plant must supply P. Three of the seven can do so. Only one of the seven, ccPP, would give all purple offspring.
  - key: male-honeybee
    topic: linkage-and-sex-determination
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which statement about a normal male honeybee is correct?
    options:
      - 'It has 16 chromosomes and makes sperm by meiosis'
      - 'It has 32 chromosomes and makes sperm by mitosis'
      - 'It has 16 chromosomes and makes sperm by mitosis'
      - 'It has 32 chromosomes and makes sperm by meiosis'
    answer: 'C'
    solution: |-
      A drone develops from an unfertilised egg and is haploid, with 16 chromosomes. It cannot halve this number, so it makes sperm by mitosis.
  - key: order-four-genes
    topic: linkage-and-sex-determination
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Four linked genes show these recombination frequencies: P and Q, 11%; P and R, 4%; Q and R, 15%; Q and S, 6%; P and S, 5%. What is their order on the chromosome?
    options:
      - 'P, R, S, Q'
      - 'R, P, Q, S'
      - 'R, P, S, Q'
      - 'R, S, P, Q'
    answer: 'C'
    solution: |-
      R and Q are furthest apart, at 15 units. P lies between them, since $4+11=15$. S lies between P and Q, since $5+6=11$.
  - key: linked-test-cross
    topic: linkage-and-sex-determination
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Genes A and B are 16 map units apart. An AAbb plant is crossed with an aaBB plant, and the $F_1$ is test-crossed. Of 500 offspring, how many are expected to be aabb?
    options:
      - '40'
      - '80'
      - '125'
      - '210'
    answer: 'A'
    solution: |-
      The $F_1$ has the parental combinations Ab and aB. The recombinants AB and ab together form 16% of gametes, so ab forms 8%, giving 40 plants. Treating ab as parental gives 210.
  - key: single-sex-chromosome
    topic: genetic-disorders
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A person has 44 autosomes and a single X chromosome. Which condition is this?
    options:
      - 'Down''s syndrome'
      - 'Thalassaemia'
      - 'Turner''s syndrome'
      - 'Klinefelter''s syndrome'
    answer: 'C'
    solution: |-
      A total of 45 chromosomes with one X is Turner's syndrome. Klinefelter's syndrome (XXY) and Down's syndrome (trisomy 21) each have 47.
  - key: mode-from-pedigree
    topic: genetic-disorders
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The pedigree shows a fully penetrant trait controlled by one gene. No new mutation has occurred.

      ![A three-generation pedigree. Two affected parents have an unaffected daughter, an unaffected son and an affected son. That son and his unaffected wife have an affected son and an unaffected daughter.](../figures/biology-pedigree-one-family.svg)

      How is the trait inherited?
    options:
      - 'X-linked recessive'
      - 'X-linked dominant'
      - 'Autosomal recessive'
      - 'Autosomal dominant'
    answer: 'D'
    solution: |-
      Two affected parents have unaffected children, so the trait cannot be recessive. An X-linked dominant allele would pass from an affected father to every daughter, but both affected fathers have an unaffected daughter. The trait is autosomal dominant.
  - key: risk-from-pedigree
    topic: genetic-disorders
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The pedigree shows a fully penetrant disorder caused by the same gene in both families. No new mutation has occurred.

      ![A pedigree of two families. Unaffected man P has unaffected parents and an affected sister. His unaffected wife Q has an affected mother, an unaffected father and two unaffected siblings.](../figures/biology-pedigree-two-families.svg)

      What is the probability that the first child of P and Q is an affected boy?
    options:
      - '$\frac{1}{12}$'
      - '$\frac{1}{6}$'
      - '$\frac{1}{16}$'
      - '$\frac{1}{18}$'
    answer: 'A'
    solution: |-
      Unaffected parents have an affected daughter, so the disorder is autosomal recessive. P is unaffected, so he is a carrier with probability $\frac23$. Q has an affected mother and must be a carrier. The chance of an affected boy is $\frac23\times\frac14\times\frac12=\frac1{12}$. Taking the carrier probability of P as $\frac12$ gives $\frac1{16}$.

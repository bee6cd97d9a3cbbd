name: Human Reproduction
class: 12
examUnits: [Reproduction]
streams: [NEET, MHTCET]
topics:
  - key: organs-and-gametes
    name: Reproductive organs and gametogenesis
    remedy: |-
      Students treat oogenesis as a copy of spermatogenesis. Draw them side by side with the ploidy of each cell and mark the two arrests of the oocyte, in prophase I and metaphase II. A primary spermatocyte gives four sperm, but a primary oocyte gives one ovum.
  - key: menstrual-cycle
    name: Menstrual cycle
    remedy: |-
      The usual mistakes are to place the progesterone peak at ovulation and to assume that ovulation is always on day 14. Sketch the four hormone curves above the ovarian events. The LH surge causes ovulation, and the corpus luteum then secretes progesterone for about two weeks.
  - key: pregnancy
    name: Fertilisation, pregnancy and birth
    remedy: |-
      Students mix up the sites of fertilisation and implantation and the two parts of the blastocyst. Follow the embryo from ampulla to uterus, naming each stage. The trophoblast attaches and helps to form the placenta, while the inner cell mass becomes the embryo.
note: |-
  ### Gametes

  LH makes **Leydig cells** secrete androgens, and FSH acts on **Sertoli cells**, which nourish developing sperm. Each primary spermatocyte gives four sperm. Primary oocytes form before birth and pause in prophase I. The cell released at ovulation is a **secondary oocyte**, which completes meiosis only if a sperm enters.

  ### Menstrual cycle

  - In the follicular phase, oestrogen rebuilds the endometrium.
  - A mid-cycle **LH surge** causes ovulation.
  - In the luteal phase, progesterone maintains the endometrium.
  - Without pregnancy, the corpus luteum degenerates and menstruation follows.

  ### Pregnancy

  Fertilisation occurs in the ampulla. Cleavage produces a morula and then a **blastocyst**, which implants. The placenta secretes hCG, hPL, oestrogens and progestogens. At birth, oxytocin and uterine contractions reinforce each other. The first milk, colostrum, is rich in antibodies that protect the newborn.
formulas:
  - key: path-of-sperm
    name: Path of sperm
    expression: 'Sperm pass from the seminiferous tubules through the rete testis, vasa efferentia, epididymis and vas deferens.'
    note: 'They then enter the ejaculatory duct and urethra.'
  - key: spermiogenesis-and-spermiation
    name: Spermiogenesis and spermiation
    expression: 'Spermiogenesis turns spermatids into sperm, and spermiation releases them from the Sertoli cells.'
    note: 'Neither process involves cell division.'
  - key: arrests-in-oogenesis
    name: Arrests in oogenesis
    expression: 'The primary oocyte pauses in prophase I and the secondary oocyte in metaphase II.'
    note: 'Meiosis II is completed only after a sperm enters.'
  - key: ovulation
    name: Ovulation
    expression: 'An LH surge ruptures the Graafian follicle about 14 days before the next menstruation.'
    note: 'The remaining follicle becomes the corpus luteum.'
  - key: blastocyst
    name: Blastocyst
    expression: 'The trophoblast attaches to the endometrium, and the inner cell mass forms the embryo.'
    note: 'The preceding stage, with 8 to 16 cells, is the morula.'
  - key: placental-hormones
    name: Placental hormones
    expression: 'The placenta secretes hCG, hPL, oestrogens and progestogens.'
    note: 'hCG maintains the corpus luteum in early pregnancy.'
questions:
  - key: usual-fertilisation-site
    topic: pregnancy
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Where does fertilisation normally take place in humans?
    options:
      - 'Canal of the cervix'
      - 'Fundus of the uterus'
      - 'Ampulla of the oviduct'
      - 'Cortex of the ovary'
    answer: 'C'
    solution: |-
      Sperm meet the secondary oocyte in the ampullary region of the oviduct. The embryo reaches the uterus several days later.
  - key: cell-released-at-ovulation
    topic: organs-and-gametes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which cell is released from the human ovary at ovulation?
    options:
      - 'A mature ovum that has already completed meiosis II'
      - 'A secondary oocyte that has not completed meiosis II'
      - 'A primary oocyte that has not completed meiosis I'
      - 'An oogonium that has not yet entered into meiosis I'
    answer: 'B'
    solution: |-
      Meiosis I is completed shortly before ovulation, giving a secondary oocyte. It completes meiosis II only when a sperm enters.
  - key: trigger-of-menstruation
    topic: menstrual-cycle
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which hormonal change directly brings on menstruation?
    options:
      - 'A surge of luteinising hormone'
      - 'A rise in oestrogen'
      - 'A rise in chorionic gonadotropin'
      - 'A fall in progesterone'
    answer: 'D'
    solution: |-
      When the corpus luteum degenerates, progesterone falls and the endometrium breaks down. The LH surge causes ovulation about two weeks earlier.
  - key: block-to-extra-sperm
    topic: pregnancy
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What normally prevents a second sperm from fertilising a human egg?
    options:
      - 'Thickening of the corona radiata'
      - 'Release of the first polar body'
      - 'Changes in the zona pellucida'
      - 'Formation of the trophoblast'
    answer: 'C'
    solution: |-
      The first sperm induces changes in the zona pellucida that block further sperm. The first polar body is formed before ovulation, and the trophoblast forms days later.
  - key: gametes-from-precursors
    topic: organs-and-gametes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      What are the maximum numbers of sperm and ova that can form from 30 secondary spermatocytes and 30 primary oocytes, respectively?
    options:
      - '60 and 60'
      - '120 and 30'
      - '120 and 120'
      - '60 and 30'
    answer: 'D'
    solution: |-
      A secondary spermatocyte has completed meiosis I and gives two sperm, making 60. A primary oocyte gives only one ovum, as the other products are polar bodies. Four sperm come from a primary spermatocyte.
  - key: longer-cycle-ovulation
    topic: menstrual-cycle
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A woman has regular 34-day cycles with a luteal phase of the usual length. Counting the first day of menstruation as day 1, around which day does she ovulate?
    options:
      - '14'
      - '17'
      - '20'
      - '27'
    answer: 'C'
    solution: |-
      The luteal phase lasts about 14 days, so ovulation occurs around day $34-14=20$. It is the follicular phase that lengthens, so ovulation is not at the midpoint of this cycle.
  - key: early-pregnancy-support
    topic: pregnancy
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Loss of the corpus luteum in the fifth week usually ends a pregnancy, but its loss in the fifth month does not. What explains the difference?
    options:
      - 'By the fifth month hCG maintains the endometrium directly'
      - 'By the fifth month the placenta secretes enough progesterone'
      - 'By the fifth month pituitary LH has formed a new corpus luteum'
      - 'By the fifth month the uterus no longer needs progesterone'
    answer: 'B'
    solution: |-
      Progesterone is needed throughout pregnancy. At first it comes from the corpus luteum, which hCG maintains. Later the placenta makes enough itself. Ovulation is suppressed in pregnancy, so no new corpus luteum forms.
  - key: external-androgen-effects
    topic: organs-and-gametes
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A healthy man takes high doses of a synthetic androgen for months. It acts on the hypothalamus and pituitary as testosterone does, but cannot reproduce the very high androgen level normally present inside the testis. Which changes are expected?

      I. Leydig cells secrete more testosterone.

      II. LH secretion falls.

      III. Sperm production falls.

      IV. Facial hair and other male secondary sexual characters regress.
    options:
      - 'II, III and IV only'
      - 'I only'
      - 'I and IV only'
      - 'II and III only'
    answer: 'D'
    solution: |-
      Negative feedback reduces GnRH, LH and FSH (II). With less LH, Leydig cells make less testosterone, so I is false. Low testicular androgen and low FSH reduce sperm production (III). The drug still acts on the rest of the body and maintains the secondary sexual characters, so IV is false.
  - key: androgen-secreting-cells
    topic: organs-and-gametes
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      Luteinising hormone acts on which cells of the testis?
    options:
      - 'Leydig cells'
      - 'Sertoli cells'
      - 'Spermatids'
      - 'Spermatogonia'
    answer: 'A'
    solution: |-
      LH stimulates the interstitial Leydig cells to secrete androgens. FSH acts on Sertoli cells.
  - key: sperm-energy-supply
    topic: organs-and-gametes
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      The mitochondria of a human sperm are concentrated in which part?
    options:
      - 'Acrosome'
      - 'Middle piece'
      - 'Head'
      - 'End piece'
    answer: 'B'
    solution: |-
      The middle piece is packed with mitochondria, which supply energy for the tail. The acrosome holds enzymes for entering the egg.
  - key: embryonic-stage-order
    topic: pregnancy
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      Which is the correct order of events after syngamy?
    options:
      - 'Morula, blastocyst, implantation, gastrulation'
      - 'Morula, implantation, blastocyst, gastrulation'
      - 'Blastocyst, morula, gastrulation, implantation'
      - 'Blastocyst, morula, implantation, gastrulation'
    answer: 'A'
    solution: |-
      Cleavage gives a solid morula, which becomes a hollow blastocyst. The blastocyst implants, and gastrulation then forms the three germ layers.
  - key: polar-body-content
    topic: organs-and-gametes
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      How many autosomes and how many chromatids in all does a newly formed human first polar body contain?
    options:
      - '22 autosomes; 46 chromatids'
      - '22 autosomes; 23 chromatids'
      - '23 autosomes; 23 chromatids'
      - '44 autosomes; 46 chromatids'
    answer: 'A'
    solution: |-
      Meiosis I gives it 23 chromosomes: 22 autosomes and one X. Each still has two chromatids, making 46.

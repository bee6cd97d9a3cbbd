name: Cell Cycle and Cell Division
class: 11
examUnits: [Cell structure and function]
streams: [NEET, MHTCET]
topics:
  - key: cell-cycle-and-mitosis
    name: Cell cycle and mitosis
    remedy: |-
      Students double the chromosome number in S phase along with the DNA. Count chromosomes by centromeres and DNA by chromatids, in two separate columns. DNA doubles in S phase, but the chromosome count doubles only when centromeres split at anaphase.
  - key: meiosis
    name: Meiosis
    remedy: |-
      The stages of prophase I and the two anaphases are often interchanged. Attach one event to each stage: pairing in zygotene, crossing over in pachytene, chiasmata in diplotene and terminalisation in diakinesis. Homologues separate in anaphase I and sister chromatids in anaphase II.
note: |-
  ### Interphase

  A cell grows in $G_1$, replicates its DNA in **S phase** and prepares for division in $G_2$. DNA rises from 2C to 4C, but the chromosome number stays the same. Cells that stop dividing enter $G_0$ and remain metabolically active.

  ### Mitosis

  - **Prophase:** chromosomes condense.
  - **Metaphase:** they line up at the equator, with spindle fibres on their kinetochores.
  - **Anaphase:** centromeres split and chromatids separate.
  - **Telophase:** nuclear envelopes form again.

  Animal cells divide by a furrow and plant cells by a cell plate.

  ### Meiosis

  One round of replication is followed by two divisions. Prophase I runs through leptotene, zygotene (synapsis), pachytene (crossing over), diplotene (chiasmata) and diakinesis. **Homologues separate in anaphase I**, halving the chromosome number. No DNA is replicated in interkinesis. Sister chromatids separate in anaphase II, giving four haploid cells with new combinations of alleles.
formulas:
  - key: s-phase
    name: S phase
    expression: 'DNA content doubles in S phase while the chromosome number stays the same.'
    note: 'In animal cells the centriole also duplicates, in the cytoplasm.'
  - key: quiescent-stage
    name: Quiescent stage
    expression: 'Cells in the quiescent stage are metabolically active but do not divide.'
    note: 'They leave the cycle from $G_1$ and enter $G_0$.'
  - key: kinetochore
    name: Kinetochore
    expression: 'Spindle fibres attach to disc-shaped kinetochores on the centromere.'
    note: 'A metaphase chromosome has two chromatids and two kinetochores.'
  - key: prophase-i
    name: Prophase I
    expression: 'The stages are leptotene, zygotene, pachytene, diplotene and diakinesis.'
    note: 'Crossing over between non-sister chromatids occurs in pachytene.'
  - key: bivalent
    name: Bivalent
    expression: 'A bivalent is a pair of synapsed homologous chromosomes with four chromatids.'
    note: 'The number of bivalents equals the haploid number.'
  - key: the-two-anaphases
    name: The two anaphases
    expression: 'Homologues separate in anaphase I and sister chromatids in anaphase II.'
    note: 'Centromeres do not split in anaphase I.'
questions:
  - key: centromere-splitting-stage
    topic: cell-cycle-and-mitosis
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In which stage of mitosis do the centromeres split?
    options:
      - 'Anaphase'
      - 'Metaphase'
      - 'Prophase'
      - 'Telophase'
    answer: 'A'
    solution: |-
      Centromeres split at the start of anaphase, letting sister chromatids move to opposite poles. In metaphase the chromatids are still joined.
  - key: root-cell-after-replication
    topic: cell-cycle-and-mitosis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A root tip cell has 14 chromosomes and 10 pg of nuclear DNA in $G_1$. What does it have in $G_2$?
    options:
      - '28 chromosomes and 20 pg of DNA'
      - '14 chromosomes and 20 pg of DNA'
      - '14 chromosomes and 10 pg of DNA'
      - '28 chromosomes and 10 pg of DNA'
    answer: 'B'
    solution: |-
      S phase doubles the DNA to 20 pg. The two copies of each chromosome remain joined at one centromere, so there are still 14 chromosomes.
  - key: x-shaped-links
    topic: meiosis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a meiocyte, the synaptonemal complex has just dissolved and the homologues remain joined only at X-shaped points. Which stage is this?
    options:
      - 'Zygotene'
      - 'Pachytene'
      - 'Diplotene'
      - 'Leptotene'
    answer: 'C'
    solution: |-
      Dissolution of the synaptonemal complex reveals chiasmata in diplotene. The crossing over that produced them took place earlier, in pachytene.
  - key: between-meiotic-divisions
    topic: meiosis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** DNA is replicated during interkinesis.

      **Statement II:** Sister chromatids remain joined at their centromeres during anaphase I.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'D'
    solution: |-
      DNA is replicated only once, before meiosis I, so I is incorrect. Anaphase I separates homologues while sister chromatids stay together, so II is correct.
  - key: dna-content-graph
    topic: cell-cycle-and-mitosis
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The graph shows the DNA content of an animal cell through one mitotic cycle.

      ![DNA per cell against time, with four successive intervals numbered 1 to 4](../figures/biology-cell-cycle-dna.svg)

      During which numbered interval does the centriole duplicate?
    options:
      - '1'
      - '2'
      - '3'
      - '4'
    answer: 'B'
    solution: |-
      The centriole duplicates during the synthesis phase, when DNA rises from 2C to 4C: interval 2. Interval 1 is $G_1$, interval 3 covers $G_2$ and mitosis, and interval 4 is $G_1$ of a daughter cell.
  - key: count-from-bivalents
    topic: meiosis
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A pollen mother cell shows 12 bivalents at metaphase I. How many chromosomes and chromatids, respectively, move to each pole in anaphase I?
    options:
      - '12 and 24'
      - '24 and 48'
      - '6 and 12'
      - '12 and 12'
    answer: 'A'
    solution: |-
      Each bivalent sends one whole chromosome to each pole, so a pole receives 12. Centromeres have not split, so these chromosomes have 24 chromatids. Treating 12 as the diploid number gives 6 and 12.
  - key: phase-length-from-counts
    topic: cell-cycle-and-mitosis
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A population of diploid cells divides asynchronously with a 20-hour cycle. Of 500 cells, 225 have 2C DNA, 150 have between 2C and 4C, and 125 have 4C. Exactly 25 of the cells are in M phase. If the fraction of cells in a phase equals its fraction of the cycle, how long is $G_2$?
    options:
      - '4 hours'
      - '5 hours'
      - '6 hours'
      - '9 hours'
    answer: 'A'
    solution: |-
      Cells with 4C DNA are in either $G_2$ or M phase, so $125-25=100$ are in $G_2$. Its length is $\frac{100}{500}\times20=4$ hours. Forgetting the dividing cells gives 5 hours.
  - key: identify-cells-by-content
    topic: meiosis
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A sperm of an animal has 8 chromosomes and 3 pg of nuclear DNA. Three dividing cells from its testis are measured before cytokinesis. Separated chromatids count as chromosomes.

      | Cell | Chromosomes | DNA (pg) |
      | --- | --- | --- |
      | P | 16 | 6 |
      | Q | 32 | 12 |
      | R | 8 | 6 |

      In which stages could P, Q and R be, respectively?
    options:
      - 'Anaphase II, anaphase I, metaphase II'
      - 'Anaphase I, mitotic anaphase, anaphase II'
      - 'Mitotic metaphase, anaphase I, anaphase II'
      - 'Anaphase II, mitotic anaphase, metaphase II'
    answer: 'D'
    solution: |-
      Here $2n=16$ and a replicated diploid cell has 12 pg. At mitotic anaphase its centromeres split, giving 32 chromosomes (Q). After meiosis I a cell has 8 chromosomes and 6 pg, as at metaphase II (R). When these centromeres split in anaphase II it has 16 chromosomes and 6 pg (P). A cell in anaphase I would have 16 chromosomes and 12 pg.

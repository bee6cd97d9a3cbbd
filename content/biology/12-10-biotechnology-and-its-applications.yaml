name: Biotechnology and its Applications
class: 12
examUnits: [Biotechnology and its applications]
streams: [NEET, MHTCET]
topics:
  - key: agriculture
    name: Modified crops, animals and ethics
    remedy: |-
      Students mix up the two ways of protecting crops. Bt plants make a protein that is activated in an alkaline insect gut, while RNA interference uses double-stranded RNA to silence an mRNA. Write each as a chain from gene to dead pest, and learn which *cry* gene targets which insect.
  - key: medicine
    name: Medicine and diagnosis
    remedy: |-
      Common slips are leaving the C peptide in mature insulin and calling lymphocyte gene therapy a permanent cure. Draw proinsulin and cross out the C peptide, and ask whether the corrected cells can renew themselves. For diagnosis, link PCR and probes to nucleic acids, and ELISA to antigens and antibodies.
note: |-
  ### Agriculture

  - **Tissue culture** relies on totipotency. Micropropagation gives genetically identical somaclones, meristems give virus-free plants, and fused protoplasts give somatic hybrids.
  - **Bt crops** make a protoxin. An insect's alkaline gut activates it, and it forms pores in the midgut lining.
  - **RNA interference** protects tobacco roots from a nematode by silencing one of its mRNAs.

  ### Medicine

  - **Insulin** has A and B chains linked by disulphide bonds. The C peptide of proinsulin is removed during maturation.
  - **Gene therapy** for ADA deficiency uses corrected lymphocytes, which must be infused repeatedly.
  - **PCR** and labelled probes detect nucleic acids. **ELISA** detects antigens or antibodies.

  ### Animals and ethics

  Most transgenic animals are mice, used to study disease and test safety. India's **GEAC** decides on genetic modification research and release. **Biopiracy** is the use of bioresources without authorisation or fair payment.
formulas:
  - key: cry-genes
    name: Cry genes
    expression: 'The genes *cryIAc* and *cryIIAb* control cotton bollworms, while *cryIAb* controls the corn borer.'
    note: 'They come from *Bacillus thuringiensis*, and each toxin is specific to an insect group.'
  - key: rna-interference
    name: RNA interference
    expression: 'Double-stranded RNA silences the mRNA that has a matching sequence.'
    note: 'It was used in tobacco against the root nematode *Meloidogyne incognita*.'
  - key: recombinant-insulin
    name: Recombinant insulin
    expression: 'In 1983, Eli Lilly made insulin''s A and B chains separately in *E. coli* and joined them by disulphide bonds.'
    note: 'No C peptide is needed in this method.'
  - key: first-gene-therapy
    name: First gene therapy
    expression: 'The first clinical gene therapy, in 1990, treated a four-year-old girl with adenosine deaminase deficiency.'
    note: 'A retroviral vector carried ADA cDNA into her lymphocytes.'
  - key: transgenic-cow
    name: Transgenic cow
    expression: 'The milk of the transgenic cow Rosie contained human alpha-lactalbumin.'
    note: 'Reported in 1997, it held 2.4 g of the human protein per litre.'
  - key: golden-rice
    name: Golden rice
    expression: 'Golden rice makes beta-carotene, a precursor of vitamin A, in its grain.'
    note: 'It is an example of improving nutrition by genetic modification.'
  - key: somatic-hybridisation
    name: Somatic hybridisation
    expression: 'Protoplasts of two different plants are fused and grown into a hybrid.'
    note: 'The pomato came from tomato and potato.'
questions:
  - key: unauthorised-patent
    topic: agriculture
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A company patents a community's traditional herbal remedy without permission or payment. This is called
    options:
      - 'biofortification'
      - 'biopiracy'
      - 'biomagnification'
      - 'bioremediation'
    answer: 'B'
    solution: |-
      Biopiracy is the use of bioresources or related traditional knowledge without authorisation or compensation.
  - key: rescue-infected-banana
    topic: agriculture
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A valuable banana plant is infected with a virus. Which explant is most likely to give virus-free plants in culture?
    options:
      - 'Mature leaf mesophyll'
      - 'Phloem from the leaf stalk'
      - 'Shoot apical meristem'
      - 'Cortex of an older root'
    answer: 'C'
    solution: |-
      Meristems usually stay free of virus even in an infected plant. Mature tissues, especially phloem, carry it.
  - key: insulin-maturation
    topic: medicine
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which change converts proinsulin into mature insulin?
    options:
      - 'The C peptide is cut out'
      - 'The disulphide bonds are broken'
      - 'The C peptide is joined on'
      - 'The B chain is cut out'
    answer: 'A'
    solution: |-
      The connecting C peptide is removed. The A and B chains remain, held together by disulphide bonds.
  - key: early-viral-detection
    topic: medicine
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A patient may have a very small amount of a DNA virus in the blood and has not yet made antibodies. Which test is best suited to detect it?
    options:
      - 'PCR with virus-specific primers'
      - 'Light microscopy of a blood smear'
      - 'A differential white cell count'
      - 'ELISA for antibodies to the virus'
    answer: 'A'
    solution: |-
      PCR amplifies tiny amounts of viral DNA to a detectable level. An antibody test stays negative until the immune response develops.
  - key: bt-statements
    topic: agriculture
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which statements about Bt toxin are correct?

      I. The bacterium stores it as an inactive protoxin.

      II. Acid in the insect's gut activates it.

      III. The active toxin makes pores in midgut epithelial cells.

      IV. Each Cry protein kills all groups of insects.
    options:
      - 'I, II and III only'
      - 'I, III and IV only'
      - 'II and IV only'
      - 'I and III only'
    answer: 'D'
    solution: |-
      The protoxin crystals dissolve in an alkaline gut, not an acidic one. The active toxin forms pores that make the cells swell and burst. Each toxin acts on particular insect groups.
  - key: gene-therapy-assertion
    topic: medicine
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      **Assertion:** A child treated for ADA deficiency with gene-corrected lymphocytes needs repeated infusions.

      **Reason:** The corrected lymphocytes have a limited life span.
    options:
      - 'The assertion is true, but the reason is false'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is false, but the reason is true'
      - 'Both are true, and the reason explains the assertion'
    answer: 'D'
    solution: |-
      The corrected cells eventually die, and the marrow goes on making cells without a working gene. So fresh corrected cells must be supplied.
  - key: probe-and-clones
    topic: medicine
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A radioactive probe pairs with the normal allele of a gene but not with a mutant allele. DNA from three cell clones is probed, washed and placed on photographic film. P is homozygous normal, Q is heterozygous and R is homozygous mutant. Which clones give a signal?
    options:
      - 'P only'
      - 'P and Q only'
      - 'Q and R only'
      - 'R only'
    answer: 'B'
    solution: |-
      The probe stays wherever at least one normal allele is present, so P and Q mark the film. It is washed away from R, which is recognised by the absence of a signal.
  - key: silencing-experiment
    topic: agriculture
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A nematode needs gene X to survive. Four tobacco lines make these RNAs in their roots.

      | Line | RNA made |
      | --- | --- |
      | P | Sense RNA of X only |
      | Q | Sense and antisense RNA of X |
      | R | Sense and antisense RNA of an unrelated gene absent from the nematode |
      | S | Sense RNA of X and antisense RNA of that unrelated gene |

      Which lines are expected to be protected by RNA interference, and what happens in a nematode that feeds on them?
    options:
      - 'Q only; X is cut out of the DNA, so none of its mRNA is made'
      - 'Q and R; any double-stranded RNA blocks translation of X'
      - 'Q only; X is transcribed, but little of its protein is made'
      - 'Q and S; X is transcribed, but little of its protein is made'
    answer: 'C'
    solution: |-
      Silencing needs double-stranded RNA that matches the target. P and S have no complementary pair of RNAs. R makes double-stranded RNA of the wrong sequence.

      Only Q meets both conditions. Interference acts on the mRNA, so the gene stays intact but little protein is made.

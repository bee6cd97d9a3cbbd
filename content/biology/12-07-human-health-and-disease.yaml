name: Human Health and Disease
class: 12
examUnits: [Biology and human welfare]
streams: [NEET, MHTCET]
topics:
  - key: infectious-diseases
    name: Common infectious diseases
    remedy: |-
      Students confuse the pathogen with its vector and misplace the stages of the malarial parasite. Tabulate pathogen, route and one telling symptom for each disease. Draw the malaria cycle across both hosts: gametocytes form in humans, but fertilisation occurs in the mosquito.
  - key: immunity
    name: Immunity and AIDS
    remedy: |-
      Any injection tends to be labelled active immunisation. Ask what was given: antigens make the body produce its own antibodies and memory cells, while ready-made antibodies give quick, temporary, passive protection. Link B cells with antibodies and T cells with graft rejection.
  - key: cancer-and-drugs
    name: Cancer and drug abuse
    remedy: |-
      Students define malignancy by size and mix up the plant sources of drugs. The mark of a malignant tumour is invasion and metastasis. Learn each drug as a set of plant, product and effect, such as poppy, morphine and depressant.
note: |-
  ### Infections

  Typhoid and pneumonia are bacterial; malaria and amoebiasis are protozoan; ascariasis and filariasis are caused by worms; ringworm is fungal. *Plasmodium* enters as **sporozoites**, multiplies in the liver and then bursts red cells, releasing haemozoin.

  ### Immunity

  **Innate** immunity uses physical, physiological, cellular and cytokine barriers. **Acquired** immunity is specific and has memory: B cells make antibodies, while T cells provide cell-mediated immunity.

  - Vaccines give active immunity.
  - Colostrum (IgA) and antitoxins give passive immunity.
  - Allergy involves IgE and histamine from mast cells.

  HIV is a retrovirus that multiplies in macrophages and destroys **helper T cells**. ELISA is used to screen for it.

  ### Cancer and drugs

  Cancer cells lose contact inhibition, and malignant tumours spread by **metastasis**. Opioids come from the poppy, cannabinoids from hemp and cocaine from the coca plant. Repeated use can lead to tolerance and dependence.
formulas:
  - key: typhoid
    name: Typhoid
    expression: '*Salmonella typhi* spreads through contaminated food and water.'
    note: 'It causes sustained high fever and is detected by the Widal test.'
  - key: malaria
    name: Malaria
    expression: 'Sporozoites infect humans, and gametocytes infect the female *Anopheles* mosquito.'
    note: 'Rupture of red cells releases haemozoin and brings on chills and fever.'
  - key: antibody-structure
    name: Antibody structure
    expression: 'An antibody has two heavy and two light polypeptide chains.'
    note: 'IgA is abundant in colostrum, and IgE takes part in allergy.'
  - key: active-and-passive-immunity
    name: Active and passive immunity
    expression: 'Antigens induce active immunity, whereas ready-made antibodies give passive immunity.'
    note: 'Only active immunity leaves memory cells.'
  - key: hiv
    name: HIV
    expression: 'HIV uses reverse transcriptase to copy its RNA into DNA, which joins the host genome.'
    note: 'The progressive loss of helper T cells leads to AIDS.'
  - key: metastasis
    name: Metastasis
    expression: 'Metastasis is the spread of malignant cells to form tumours at distant sites.'
    note: 'Benign tumours remain confined to their original site.'
questions:
  - key: widal-test-disease
    topic: infectious-diseases
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The Widal test is used in the diagnosis of which disease?
    options:
      - 'Pneumonia'
      - 'Filariasis'
      - 'Malaria'
      - 'Typhoid'
    answer: 'D'
    solution: |-
      The Widal test detects antibodies against *Salmonella typhi*, the cause of typhoid. Malaria is usually confirmed by finding the parasite in blood.
  - key: antivenom-protection
    topic: immunity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A snakebite patient is given antivenom. What kind of protection does it provide?
    options:
      - 'Active immunity, without memory cells'
      - 'Active immunity, with memory cells'
      - 'Passive immunity, with memory cells'
      - 'Passive immunity, without memory cells'
    answer: 'D'
    solution: |-
      Antivenom contains ready-made antibodies. They act at once but do not make the patient's own lymphocytes form memory cells against the venom.
  - key: sign-of-malignancy
    topic: cancer-and-drugs
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which finding most clearly shows that a tumour is malignant?
    options:
      - 'It is enclosed within a capsule of connective tissue'
      - 'Its cells divide by mitosis and have a blood supply'
      - 'It has grown large enough to press on a nearby nerve'
      - 'Its cells have started new tumours in distant organs'
    answer: 'D'
    solution: |-
      Spread to distant sites, or metastasis, occurs only in malignant tumours. A benign tumour can also grow large, have a blood supply and press on nearby structures.
  - key: source-of-heroin
    topic: cancer-and-drugs
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** Heroin is made by the acetylation of morphine.

      **Statement II:** Cocaine is obtained from the latex of *Papaver somniferum*.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'C'
    solution: |-
      Heroin is diacetylmorphine, so I is correct. Poppy latex yields morphine, whereas cocaine comes from *Erythroxylum coca*, so II is incorrect.
  - key: match-pathogens
    topic: infectious-diseases
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each pathogen with a typical effect.

      | Pathogen | Effect |
      | --- | --- |
      | P. *Wuchereria* | 1. Dry, scaly skin lesions |
      | Q. *Trichophyton* | 2. Fluid-filled alveoli |
      | R. *Entamoeba* | 3. Chronic swelling of the legs |
      | S. *Haemophilus* | 4. Stools with blood and mucus |
    options:
      - 'P-3, Q-1, R-4, S-2'
      - 'P-1, Q-3, R-2, S-4'
      - 'P-1, Q-3, R-4, S-2'
      - 'P-3, Q-1, R-2, S-4'
    answer: 'A'
    solution: |-
      *Wuchereria* inflames lymphatic vessels and causes elephantiasis. *Trichophyton* causes ringworm, *Entamoeba* causes amoebic dysentery, and *Haemophilus influenzae* causes pneumonia.
  - key: transplant-medication
    topic: immunity
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** A patient who receives a kidney from an unrelated donor needs immunosuppressant drugs.

      **Reason:** Virus-infected cells secrete interferons that protect nearby cells.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'B'
    solution: |-
      Both are true, but they are unrelated. The drugs are needed because T cells recognise the graft as foreign and mount a cell-mediated response. Interferons are an innate defence against viruses.
  - key: malaria-stage-drug
    topic: infectious-diseases
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A drug destroys only the gametocytes of *Plasmodium*. What is expected when it is the only treatment given to a patient with malaria?
    options:
      - 'Fever stops, and mosquitoes that bite the patient are not infected'
      - 'Fever continues, but mosquitoes that bite the patient are not infected'
      - 'Fever stops, but mosquitoes that bite the patient are still infected'
      - 'Fever continues, and mosquitoes that bite the patient are still infected'
    answer: 'B'
    solution: |-
      Fever follows the rupture of red cells by asexual stages, which the drug leaves alive. Only gametocytes can continue the life cycle in a mosquito, so transmission is blocked.
  - key: interpret-newborn-tests
    topic: immunity
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A baby is born to a mother with HIV and is not breastfed. An ELISA for anti-HIV antibodies is positive at birth, weaker at 6 months and negative at 18 months. Repeated PCR tests for viral DNA in the baby's white cells are negative, and its helper T cell count is normal. What best explains the results?
    options:
      - 'Maternal IgG crossed the placenta, and the baby was never infected'
      - 'The baby made its own IgG, and the virus is now latent in its T cells'
      - 'The baby made its own IgA, until the virus destroyed its B cells'
      - 'Maternal IgA crossed the placenta, and the baby was never infected'
    answer: 'A'
    solution: |-
      This ELISA detects antibodies, not the virus. An infected baby would carry viral DNA in its cells even during latency, and PCR would detect it. Antibodies that are present at birth and then fade are passively acquired. IgG crosses the placenta, whereas IgA is passed in milk.

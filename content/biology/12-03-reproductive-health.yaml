name: Reproductive Health
class: 12
examUnits: [Reproduction]
streams: [NEET, MHTCET]
topics:
  - key: contraception
    name: Contraception and termination of pregnancy
    remedy: |-
      Students assume that all contraceptives stop ovulation or that sterilisation stops gamete production. For each method, name the exact step that it blocks. Sort IUDs into non-medicated, copper-releasing and hormone-releasing, with an example of each.
  - key: infections-and-infertility
    name: Infections and infertility
    remedy: |-
      The abbreviations for assisted reproduction are easily confused. Expand each one and ask where fertilisation occurs, what is transferred and where it is placed. Up to eight blastomeres go to the fallopian tube, and later embryos go to the uterus.
note: |-
  ### Contraception

  - **Natural methods** include periodic abstinence and lactational amenorrhoea.
  - **Barriers** keep sperm from the egg; condoms also reduce infections.
  - **IUDs** increase phagocytosis of sperm. Copper suppresses sperm motility, while hormonal IUDs also alter the uterus and cervix.
  - **Steroid pills** inhibit ovulation. Saheli is a weekly, non-steroidal pill.
  - **Vasectomy and tubectomy** block gamete transport, not gamete or hormone production.

  Medical termination is safest in the first trimester. Using amniocentesis to find the sex of a foetus is banned in India.

  ### Infections

  Most sexually transmitted infections are curable if treated early. Hepatitis B, genital herpes and HIV infection are the exceptions.

  ### Assisted reproduction

  After **IVF**, an early embryo goes into the fallopian tube (ZIFT) or a later one into the uterus (IUT). **GIFT** transfers an unfertilised ovum. **ICSI** injects a sperm into an ovum, and **IUI** places semen in the uterus.
formulas:
  - key: types-of-iud
    name: Types of IUD
    expression: 'Lippes loop is non-medicated, CuT and Multiload 375 release copper, and LNG-20 and Progestasert release hormone.'
    note: 'Copper ions suppress sperm motility and fertilising capacity.'
  - key: saheli
    name: Saheli
    expression: 'Saheli is a non-steroidal oral contraceptive taken once a week.'
    note: 'It was developed at the Central Drug Research Institute, Lucknow.'
  - key: lactational-amenorrhoea
    name: Lactational amenorrhoea
    expression: 'Intense breastfeeding suppresses ovulation for up to about six months after childbirth.'
    note: 'The method applies only while menstruation has not returned.'
  - key: sterilisation
    name: Sterilisation
    expression: 'Vasectomy and tubectomy block the transport of gametes.'
    note: 'Gametes and sex hormones are still produced, and reversibility is poor.'
  - key: infections-without-a-complete-cure
    name: Infections without a complete cure
    expression: 'Hepatitis B, genital herpes and HIV infection are not completely curable.'
    note: 'Hepatitis B and HIV also spread through blood and shared needles.'
  - key: embryo-transfer
    name: Embryo transfer
    expression: 'Embryos with up to eight blastomeres go into the fallopian tube, and larger ones go into the uterus.'
    note: 'These procedures are ZIFT and IUT, respectively.'
questions:
  - key: hormone-releasing-device
    topic: contraception
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which of these is a hormone-releasing intrauterine device?
    options:
      - 'Multiload 375'
      - 'Cu7'
      - 'Lippes loop'
      - 'LNG-20'
    answer: 'D'
    solution: |-
      LNG-20 releases a progestogen. Multiload 375 and Cu7 release copper, and Lippes loop is non-medicated.
  - key: dual-protection
    topic: contraception
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which contraceptive method also greatly reduces the risk of sexually transmitted infections?
    options:
      - 'Vasectomy'
      - 'Copper IUD'
      - 'Condom'
      - 'Combined pill'
    answer: 'C'
    solution: |-
      A condom prevents the exchange of genital fluids. The other methods prevent pregnancy but put no barrier between the partners.
  - key: curable-infections
    topic: infections-and-infertility
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which pair of infections can both be cured completely if detected early and treated properly?
    options:
      - 'Chlamydiasis and HIV infection'
      - 'Syphilis and gonorrhoea'
      - 'Syphilis and genital herpes'
      - 'Genital herpes and hepatitis B'
    answer: 'B'
    solution: |-
      Syphilis and gonorrhoea are bacterial and respond to antibiotics. Genital herpes, hepatitis B and HIV infection can be controlled but are not completely curable.
  - key: sixteen-cell-transfer
    topic: infections-and-infertility
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An embryo produced by in vitro fertilisation has reached 16 blastomeres. Which procedure is appropriate?
    options:
      - 'Intrauterine transfer'
      - 'Zygote intrafallopian transfer'
      - 'Intrauterine insemination'
      - 'Gamete intrafallopian transfer'
    answer: 'A'
    solution: |-
      An embryo with more than eight blastomeres is placed in the uterus. Intrafallopian transfer is for earlier stages or gametes, and insemination transfers semen.
  - key: after-tubectomy
    topic: contraception
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** A woman's menstrual cycles stop after tubectomy.

      **Reason:** Tubectomy prevents sperm from reaching the ovum.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'D'
    solution: |-
      Tubectomy blocks the oviducts, so the reason is true. Ovarian hormones travel in the blood and still act on the uterus, so the cycles continue and the assertion is false.
  - key: match-contraceptive-actions
    topic: contraception
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each method with its main action.

      | Method | Action |
      | --- | --- |
      | P. Combined pill | 1. Keeps sperm out of semen |
      | Q. Copper IUD | 2. Covers the cervix |
      | R. Diaphragm | 3. Suppresses sperm motility |
      | S. Vasectomy | 4. Inhibits ovulation |
    options:
      - 'P-4, Q-3, R-2, S-1'
      - 'P-4, Q-2, R-3, S-1'
      - 'P-1, Q-3, R-2, S-4'
      - 'P-1, Q-2, R-3, S-4'
    answer: 'A'
    solution: |-
      The combined pill inhibits ovulation, and copper ions suppress sperm motility. A diaphragm covers the cervix. Vasectomy interrupts the vasa deferentia, so the semen has no sperm.
  - key: site-of-assisted-fertilisation
    topic: infections-and-infertility
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In which of these procedures does fertilisation occur inside the woman's body?

      I. An ovum from a donor is transferred by GIFT.

      II. Pregnancy is achieved by ZIFT.

      III. A very low sperm count is overcome by ICSI.

      IV. Semen from a donor is used for IUI.
    options:
      - 'I and II only'
      - 'I and IV only'
      - 'I, III and IV only'
      - 'III and IV only'
    answer: 'B'
    solution: |-
      GIFT and IUI transfer gametes, which then meet in the fallopian tube. In ICSI a sperm is injected into an ovum in the laboratory, and ZIFT transfers a zygote or early embryo already formed there.
  - key: choose-assisted-technique
    topic: infections-and-infertility
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A woman ovulates normally and has a healthy uterus, but both her fallopian tubes have been removed. Her partner produces a few living sperm, which cannot penetrate the zona pellucida. They want a child who is genetically related to both. Which plan overcomes both problems?
    options:
      - 'ICSI, followed by IUT of a blastocyst'
      - 'ICSI, followed by ZIFT at the four-cell stage'
      - 'Concentrating the sperm, followed by IUI'
      - 'Mixing ova with sperm in a dish, followed by IUT'
    answer: 'A'
    solution: |-
      The sperm cannot enter an ovum unaided, so simple mixing and insemination both fail; ICSI places one inside it. With no fallopian tubes, ZIFT is impossible, so the embryo must be grown further and transferred to the uterus.

name: Chemical Coordination and Integration
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: glands-and-hormones
    name: Endocrine glands and their hormones
    remedy: |-
      Students confuse where a hormone is made with where it is released, and mix up disorders of excess and deficiency. Keep one table of gland, hormone, action, too much and too little. Learn the opposing pairs together: insulin with glucagon, and parathyroid hormone with calcitonin.
  - key: hormone-action
    name: Hormone action and feedback
    remedy: |-
      A common error is to give thyroid hormones a surface receptor because they come from an amino acid. Steroids and iodothyronines act inside the cell, while peptides and adrenaline use second messengers. In feedback questions, draw the chain from hypothalamus to pituitary to gland and find the first broken link.
note: |-
  ### The main glands

  The hypothalamus controls the anterior pituitary through portal blood. It also makes oxytocin and vasopressin, which the posterior pituitary releases.

  - **Thyroid:** thyroxine sets the metabolic rate, and calcitonin lowers blood calcium.
  - **Parathyroids:** PTH raises blood calcium.
  - **Adrenal cortex:** cortisol and aldosterone.
  - **Adrenal medulla:** adrenaline and noradrenaline for emergencies.
  - **Pancreas:** insulin lowers blood glucose, and glucagon raises it.
  - **Pineal:** melatonin sets daily rhythms.
  - **Thymus:** thymosins help T lymphocytes to mature.

  The heart (ANF), kidney (erythropoietin) and gut (gastrin, secretin, CCK and GIP) also make hormones.

  ### How hormones act

  Peptide hormones and adrenaline bind **membrane receptors** and generate second messengers such as cyclic AMP. Steroids and thyroid hormones bind **intracellular receptors** and alter gene expression. A target gland's hormone usually inhibits the hypothalamus and pituitary by negative feedback.
formulas:
  - key: posterior-pituitary
    name: Posterior pituitary
    expression: 'The posterior pituitary stores and releases oxytocin and vasopressin.'
    note: 'Both hormones are made in the hypothalamus.'
  - key: calcium-balance
    name: Calcium balance
    expression: 'Parathyroid hormone raises blood calcium, and thyrocalcitonin lowers it.'
    note: 'PTH promotes bone resorption and calcium reabsorption in the kidney.'
  - key: glucose-balance
    name: Glucose balance
    expression: 'Insulin from beta cells lowers blood glucose, and glucagon from alpha cells raises it.'
    note: 'Both cell types lie in the islets of Langerhans.'
  - key: adrenal-cortex
    name: Adrenal cortex
    expression: 'From outside inwards, the layers are zona glomerulosa, fasciculata and reticularis.'
    note: 'Underproduction of cortical hormones causes Addison''s disease.'
  - key: growth-hormone-disorders
    name: Growth hormone disorders
    expression: 'Excess growth hormone causes gigantism in children and acromegaly in adults.'
    note: 'Deficiency in childhood causes pituitary dwarfism.'
  - key: hormone-receptors
    name: Hormone receptors
    expression: 'Steroids and iodothyronines use intracellular receptors, while peptide hormones use membrane receptors.'
    note: 'Membrane receptors act through second messengers such as cyclic AMP and calcium.'
questions:
  - key: sleep-wake-hormone
    topic: glands-and-hormones
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which gland secretes melatonin?
    options:
      - 'Adrenal gland'
      - 'Thymus'
      - 'Pineal gland'
      - 'Pituitary gland'
    answer: 'C'
    solution: |-
      The pineal gland secretes melatonin, which regulates the daily rhythm. Melanocyte-stimulating hormone, which has a similar name, comes from the pituitary.
  - key: copious-dilute-urine
    topic: glands-and-hormones
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A patient passes many litres of dilute, glucose-free urine each day. A deficiency of which hormone is the most likely cause?
    options:
      - 'Insulin'
      - 'Vasopressin'
      - 'Glucagon'
      - 'Oxytocin'
    answer: 'B'
    solution: |-
      Without vasopressin (ADH), the kidneys cannot conserve water, causing diabetes insipidus. Insulin deficiency also increases urine volume, but that urine contains glucose.
  - key: receptor-inside-cell
    topic: hormone-action
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which pair of hormones acts mainly through intracellular receptors?
    options:
      - 'Cortisol and thyroxine'
      - 'Adrenaline and cortisol'
      - 'Insulin and oestradiol'
      - 'Glucagon and adrenaline'
    answer: 'A'
    solution: |-
      Steroids such as cortisol and iodothyronines such as thyroxine enter cells and regulate genes. Insulin, glucagon and adrenaline bind membrane receptors.
  - key: fsh-signal
    topic: hormone-action
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** FSH must enter the nucleus of an ovarian cell to produce its effect.

      **Statement II:** Cyclic AMP can carry a hormone's signal onwards inside a target cell.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'D'
    solution: |-
      FSH is a protein hormone that binds a surface receptor, so I is incorrect. The receptor generates a second messenger such as cyclic AMP, so II is correct.
  - key: match-non-gland-hormones
    topic: glands-and-hormones
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each hormone with its action.

      | Hormone | Action |
      | --- | --- |
      | P. Secretin | 1. Contracts the gall bladder |
      | Q. Cholecystokinin | 2. Releases pancreatic bicarbonate |
      | R. Erythropoietin | 3. Increases red cell formation |
      | S. ANF | 4. Lowers blood pressure |
    options:
      - 'P-1, Q-2, R-3, S-4'
      - 'P-1, Q-2, R-4, S-3'
      - 'P-2, Q-1, R-3, S-4'
      - 'P-2, Q-1, R-4, S-3'
    answer: 'C'
    solution: |-
      Secretin stimulates the secretion of water and bicarbonate, while cholecystokinin releases bile and pancreatic enzymes. Erythropoietin stimulates red cell formation, and ANF dilates blood vessels.
  - key: parathyroid-tumour
    topic: glands-and-hormones
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A tumour secretes excess parathyroid hormone. Which findings are expected?
    options:
      - 'Low blood calcium and unusually dense bones'
      - 'High blood calcium and demineralised bones'
      - 'Low blood calcium and demineralised bones'
      - 'High blood calcium and unusually dense bones'
    answer: 'B'
    solution: |-
      PTH releases calcium from bone and increases its uptake from the renal tubules and gut. Blood calcium therefore rises while the bones weaken.
  - key: iodine-poor-diet
    topic: hormone-action
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A person with a healthy pituitary has had a severely iodine-deficient diet for years. What are the expected thyroxine level, TSH level and thyroid size, respectively?
    options:
      - 'High, low, enlarged'
      - 'Low, low, enlarged'
      - 'Low, high, enlarged'
      - 'Low, low, shrunken'
    answer: 'C'
    solution: |-
      Without iodine the thyroid makes little thyroxine. Negative feedback weakens, so the pituitary secretes more TSH. Continued stimulation by TSH enlarges the gland into a goitre.
  - key: locate-endocrine-defect
    topic: hormone-action
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three patients have low cortisol, each from a defect at one site. Their ACTH is measured before and after an injection of the hypothalamic hormone that releases ACTH.

      | Patient | ACTH before | ACTH after |
      | --- | --- | --- |
      | P | Low | Rises |
      | Q | High | Rises further |
      | R | Low | Stays low |

      Where are the defects in P, Q and R, respectively?
    options:
      - 'Anterior pituitary, adrenal cortex, hypothalamus'
      - 'Adrenal cortex, anterior pituitary, hypothalamus'
      - 'Hypothalamus, adrenal medulla, posterior pituitary'
      - 'Hypothalamus, adrenal cortex, anterior pituitary'
    answer: 'D'
    solution: |-
      The pituitary of P responds when given the releasing hormone, so the missing signal is hypothalamic. Q has plenty of ACTH yet little cortisol, so the adrenal cortex has failed and negative feedback is lost. R cannot make ACTH even when stimulated, so the anterior pituitary has failed.

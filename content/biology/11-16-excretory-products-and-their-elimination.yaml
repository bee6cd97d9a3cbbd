name: Excretory Products and their Elimination
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: urine-formation
    name: Excretion and urine formation
    remedy: |-
      Students swap the permeabilities of the two limbs of Henle's loop. Draw a nephron with arrows: water leaves the descending limb, so the filtrate concentrates, and salt leaves the ascending limb, so it becomes dilute. Mark bulk reabsorption at the proximal tubule.
  - key: kidney-regulation
    name: Regulation and disorders of the kidney
    remedy: |-
      ADH, aldosterone and ANF are often treated as if they all did the same job. For each, write the trigger, the source and the effect on blood pressure. ADH and the renin pathway conserve fluid and raise pressure, while ANF opposes them.
note: |-
  ### Nitrogenous wastes

  Ammonia is the most toxic waste and needs the most water; uric acid needs the least. Mammals excrete urea, which is made in the liver.

  ### Forming urine

  The glomeruli filter about **125 mL a minute**, and nearly 99% of this is reabsorbed.

  - The **proximal tubule** recovers nearly all nutrients and 70 to 80% of electrolytes and water.
  - The **descending limb** is permeable to water.
  - The **ascending limb** lets out salt but not water.
  - The **distal tubule and collecting duct** adjust water, sodium, potassium and pH.

  Counter-current flow in Henle's loop and the vasa recta maintains a medullary gradient of salt and urea.

  ### Regulation

  ADH increases water reabsorption. A fall in glomerular blood flow releases **renin**, leading to angiotensin II and aldosterone, which raise blood pressure. Atrial natriuretic factor dilates vessels and opposes this pathway.
formulas:
  - key: modes-of-excretion
    name: Modes of excretion
    expression: 'Most bony fishes are ammonotelic, mammals are ureotelic, and birds and reptiles are uricotelic.'
    note: 'Toxicity and water loss decrease in that order.'
  - key: glomerular-filtration-rate
    name: Glomerular filtration rate
    expression: 'Healthy kidneys form about 125 mL of filtrate a minute, or 180 litres a day.'
    note: 'Only about 1.5 litres leaves as urine.'
  - key: loop-of-henle
    name: Loop of Henle
    expression: 'The descending limb is permeable to water, and the ascending limb is not.'
    note: 'The ascending limb moves electrolytes out and dilutes the filtrate.'
  - key: medullary-gradient
    name: Medullary gradient
    expression: 'Osmolarity rises from about 300 milliosmoles per litre in the cortex to 1200 in the inner medulla.'
    note: 'Sodium chloride and urea create the gradient.'
  - key: renin-and-angiotensin
    name: Renin and angiotensin
    expression: 'Renin starts the formation of angiotensin II, which constricts vessels and releases aldosterone.'
    note: 'Juxtaglomerular cells release renin when glomerular blood flow falls.'
  - key: haemodialysis
    name: Haemodialysis
    expression: 'Dialysing fluid resembles plasma in its small solutes but has no nitrogenous wastes.'
    note: 'Heparin is added to the blood before dialysis and anti-heparin afterwards.'
questions:
  - key: uric-acid-excreter
    topic: urine-formation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which animal excretes nitrogen mainly as uric acid?
    options:
      - 'Pigeon'
      - 'Camel'
      - 'Adult frog'
      - 'Rohu'
    answer: 'A'
    solution: |-
      Birds are uricotelic, which saves water. Rohu excretes ammonia, while adult frogs and all mammals, including the camel, excrete mainly urea.
  - key: glucose-recovery-site
    topic: urine-formation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Glucose is present in the fluid of Bowman's capsule but absent from the urine of a healthy person. Why?
    options:
      - 'It is passively reabsorbed in the collecting duct'
      - 'It is actively reabsorbed in the proximal tubule'
      - 'It is oxidised as it passes along Henle''s loop'
      - 'It is actively reabsorbed in the distal tubule'
    answer: 'B'
    solution: |-
      Glucose is small enough to be filtered, and the brush-bordered proximal tubule recovers it by active transport. The distal parts mainly adjust water and ions.
  - key: after-heavy-sweating
    topic: kidney-regulation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A farmer sweats heavily for hours without drinking. Which response is expected?
    options:
      - 'Less ADH and more concentrated urine'
      - 'More ADH and more dilute urine'
      - 'Less ADH and more dilute urine'
      - 'More ADH and more concentrated urine'
    answer: 'D'
    solution: |-
      Water loss activates osmoreceptors, which trigger ADH release. ADH increases water reabsorption in the distal parts of the tubule, so the urine is scanty and concentrated.
  - key: dialysing-fluid
    topic: kidney-regulation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which substance should be absent from fresh dialysing fluid in an artificial kidney?
    options:
      - 'Glucose'
      - 'Bicarbonate ions'
      - 'Sodium ions'
      - 'Creatinine'
    answer: 'D'
    solution: |-
      Nitrogenous wastes such as creatinine and urea are left out so that they diffuse from the blood. Useful solutes are included to prevent their loss.
  - key: response-to-low-pressure
    topic: kidney-regulation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      After a fall in glomerular blood pressure, in which order do the levels of these substances rise?
    options:
      - 'Renin, angiotensin I, angiotensin II, aldosterone'
      - 'Angiotensin I, renin, angiotensin II, aldosterone'
      - 'Aldosterone, renin, angiotensin I, angiotensin II'
      - 'Renin, aldosterone, angiotensin I, angiotensin II'
    answer: 'A'
    solution: |-
      Juxtaglomerular cells release renin, which converts angiotensinogen to angiotensin I. This becomes angiotensin II, which stimulates the adrenal cortex to release aldosterone.
  - key: ascending-limb-filtrate
    topic: urine-formation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** The filtrate becomes more dilute as it moves up the ascending limb of Henle's loop.

      **Reason:** Water enters the ascending limb from the medullary fluid.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'C'
    solution: |-
      The filtrate is diluted because electrolytes leave it. The ascending limb is impermeable to water, so the reason is false.
  - key: blocked-salt-transport
    topic: urine-formation
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A drug blocks the transport of sodium chloride out of the ascending limb of Henle's loop. What happens to the osmolarity of the medullary interstitium, water reabsorption from the collecting duct and urine volume, respectively?
    options:
      - 'Rises, falls, rises'
      - 'Falls, rises, falls'
      - 'Rises, rises, falls'
      - 'Falls, falls, rises'
    answer: 'D'
    solution: |-
      Salt from the ascending limb builds the medullary gradient, so the interstitium becomes less concentrated. Less water is then drawn out of the collecting duct by osmosis, and more urine is passed.
  - key: filtered-and-excreted-load
    topic: urine-formation
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A person's glomerular filtration rate is 120 mL per minute and urine flow is 1.5 mL per minute. Substances X and Y are freely filtered and are neither made nor broken down in the kidney. Their concentrations, in mg per mL, are shown.

      | Substance | Plasma | Urine |
      | --- | --- | --- |
      | X | 0.25 | 12 |
      | Y | 0.05 | 10 |

      What net transport do the tubules carry out each minute?
    options:
      - 'They secrete 18 mg of X and secrete 15 mg of Y'
      - 'They reabsorb 12 mg of X and secrete 9 mg of Y'
      - 'They secrete 12 mg of X and reabsorb 9 mg of Y'
      - 'They reabsorb 18 mg of X and secrete 4 mg of Y'
    answer: 'B'
    solution: |-
      For X, $120\times0.25=30$ mg is filtered and $1.5\times12=18$ mg is excreted, so 12 mg is reabsorbed. For Y, 6 mg is filtered but 15 mg is excreted, so 9 mg is secreted. A higher concentration in urine does not by itself show secretion, because most water is reabsorbed.
